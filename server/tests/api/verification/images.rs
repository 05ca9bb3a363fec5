//! Decoding of the uploaded file and encoding of the stored one.

use image::{GenericImageView, ImageEncoder, codecs::jpeg::JpegEncoder};

use super::*;

/// Big-endian TIFF data with one tag: Orientation (0x0112) = 6, a quarter turn clockwise.
const ROTATION_EXIF: &[u8] = b"MM\0\x2a\0\0\0\x08\0\x01\x01\x12\0\x03\0\0\0\x01\0\x06\0\0\0\0\0\0";

fn build_jpeg_with_exif() -> Vec<u8> {
    let mut file = Vec::new();
    let mut encoder = JpegEncoder::new(&mut file);
    encoder.set_exif_metadata(ROTATION_EXIF.to_vec()).unwrap();
    encoder.encode_image(&DynamicImage::new_rgb8(64, 48)).unwrap();
    file
}

/// Submits `file` and returns what the server stored.
async fn store_file(pool: PgPool, file: Vec<u8>) -> Vec<u8> {
    let (server, applicant) = set_up_applicant(pool).await;
    submit_proof(&applicant, file).await.expect_success();
    fs::read(&list_proof_files(&server)[0]).unwrap()
}

fn decode_jpeg(file: &[u8]) -> DynamicImage {
    image::load_from_memory_with_format(file, ImageFormat::Jpeg).unwrap()
}

async fn assert_refused(pool: PgPool, file: Vec<u8>, expected_cause: &str) {
    let (server, applicant) = set_up_applicant(pool).await;

    let response = submit_proof(&applicant, file).await;

    response.assert_error(422, "invalid_image");
    assert!(response.body.get_string("message").contains(expected_cause), "{}", response.body);
    assert_eq!(get_verification(&applicant).await, "none");
    assert_eq!(list_proof_files(&server).len(), 0);
}

#[sqlx::test(migrations = false)]
async fn png_declared_as_jpeg_is_stored_as_jpeg(pool: PgPool) {
    let png = encode_image(&DynamicImage::new_rgb8(30, 20), ImageFormat::Png);

    assert_eq!(decode_jpeg(&store_file(pool, png).await).dimensions(), (30, 20));
}

#[sqlx::test(migrations = false)]
async fn transparent_background_becomes_white(pool: PgPool) {
    let png = encode_image(&DynamicImage::new_rgba8(8, 8), ImageFormat::Png);

    assert_eq!(decode_jpeg(&store_file(pool, png).await).get_pixel(0, 0).0, [255; 4]);
}

#[sqlx::test(migrations = false)]
async fn exif_orientation_is_applied(pool: PgPool) {
    let stored_file = store_file(pool, build_jpeg_with_exif()).await;

    assert_eq!(decode_jpeg(&stored_file).dimensions(), (48, 64));
}

#[sqlx::test(migrations = false)]
async fn metadata_is_removed(pool: PgPool) {
    let stored_file = store_file(pool, build_jpeg_with_exif()).await;

    assert!(!stored_file.windows(4).any(|bytes| bytes == b"Exif"));
}

#[sqlx::test(migrations = false)]
async fn long_side_is_reduced_to_2400_pixels(pool: PgPool) {
    let png = encode_image(&DynamicImage::new_luma8(4800, 20), ImageFormat::Png);

    assert_eq!(decode_jpeg(&store_file(pool, png).await).dimensions(), (2400, 10));
}

#[sqlx::test(migrations = false)]
async fn pdf_is_refused(pool: PgPool) {
    assert_refused(pool, b"%PDF-1.7".to_vec(), "neither JPEG nor PNG").await;
}

#[sqlx::test(migrations = false)]
async fn empty_file_is_refused(pool: PgPool) {
    assert_refused(pool, Vec::new(), "neither JPEG nor PNG").await;
}

#[sqlx::test(migrations = false)]
async fn truncated_jpeg_is_refused(pool: PgPool) {
    let mut file = build_jpeg();
    file.truncate(file.len() - 20);

    assert_refused(pool, file, "truncated").await;
}

#[sqlx::test(migrations = false)]
async fn truncated_png_is_refused(pool: PgPool) {
    let mut file = encode_image(&DynamicImage::new_rgb8(300, 200), ImageFormat::Png);
    file.truncate(file.len() / 2);

    assert_refused(pool, file, "not a usable image").await;
}

#[sqlx::test(migrations = false)]
async fn image_over_the_pixel_limit_is_refused(pool: PgPool) {
    const START_OF_FRAME: [u8; 2] = [0xFF, 0xC0];
    let mut file = build_jpeg();
    // Height and width follow the marker, the segment length and the sample precision.
    let offset = file.windows(2).position(|bytes| bytes == START_OF_FRAME).unwrap() + 5;
    file[offset..offset + 4].copy_from_slice([5000, 5001].map(u16::to_be_bytes).as_flattened());

    assert_refused(pool, file, "5001x5000 exceeds").await;
}
