//! Turns an uploaded file into an upright JPEG without metadata, such as the photo's location.

use std::{fmt::Display, io::Cursor};

use anyhow::Context;
use image::{
    DynamicImage, ImageDecoder, ImageFormat, ImageReader, RgbImage, Rgba, RgbaImage,
    codecs::jpeg::JpegEncoder, imageops,
};
use tokio::{sync::Semaphore, task::spawn_blocking};

use crate::error::{ApiError, ApiResult, ErrorCode};

pub const MAX_PROOF_BYTES: usize = 2 * 1024 * 1024;
/// A small file can declare dimensions that take gigabytes to decode.
const MAX_PIXEL_COUNT: u64 = 25_000_000;
const MAX_STORED_SIDE_PIXELS: u32 = 2400;
/// Tried in order until the result fits in [`MAX_PROOF_BYTES`].
const JPEG_QUALITIES: [u8; 3] = [85, 50, 20];

/// Bounds the memory and the cores that concurrent uploads take.
static CONVERSION_PERMITS: Semaphore = Semaphore::const_new(2);

pub async fn convert_to_jpeg(file: Vec<u8>) -> ApiResult<Vec<u8>> {
    let permit =
        CONVERSION_PERMITS.acquire().await.context("cannot acquire a conversion permit")?;
    spawn_blocking(move || {
        let _permit = permit;
        encode_jpeg(&flatten_transparency(decode_image(&file)?))
    })
    .await
    .context("image conversion panicked")?
}

/// Detects the format from the content, because phones report wrong media types and extensions.
fn decode_image(file: &[u8]) -> ApiResult<DynamicImage> {
    let Ok(format @ (ImageFormat::Jpeg | ImageFormat::Png)) = image::guess_format(file) else {
        return Err(create_image_error("format is neither JPEG nor PNG"));
    };
    if format == ImageFormat::Jpeg && !has_jpeg_end_marker(file) {
        return Err(create_image_error("JPEG data is truncated"));
    }
    let mut decoder = ImageReader::with_format(Cursor::new(file), format)
        .into_decoder()
        .map_err(create_image_error)?;
    let (width, height) = decoder.dimensions();
    if u64::from(width) * u64::from(height) > MAX_PIXEL_COUNT {
        return Err(create_image_error(format!(
            "{width}x{height} exceeds {MAX_PIXEL_COUNT} pixels"
        )));
    }

    let orientation = decoder.orientation().map_err(create_image_error)?;
    let mut image = DynamicImage::from_decoder(decoder).map_err(create_image_error)?;
    if width.max(height) > MAX_STORED_SIDE_PIXELS {
        image = image.thumbnail(MAX_STORED_SIDE_PIXELS, MAX_STORED_SIDE_PIXELS);
    }
    image.apply_orientation(orientation);
    Ok(image)
}

/// The decoder accepts a truncated JPEG and fills in the missing rows, so this check comes first.
fn has_jpeg_end_marker(file: &[u8]) -> bool {
    const START_OF_SCAN: u8 = 0xDA;
    const FILL_BYTE: u8 = 0xFF;
    const END_OF_IMAGE: [u8; 2] = [0xFF, 0xD9];

    // Skip the header segments, because an embedded thumbnail has its own end marker.
    let mut offset = 2;
    while let Some(&[0xFF, marker, length_high, length_low]) = file.get(offset..offset + 4)
        && !matches!(marker, START_OF_SCAN | FILL_BYTE)
    {
        offset += 2 + usize::from(u16::from_be_bytes([length_high, length_low]));
    }
    file.get(offset..).is_some_and(|scans| scans.windows(2).any(|pair| pair == END_OF_IMAGE))
}

/// JPEG has no alpha channel, and dropping it would turn a transparent background black.
fn flatten_transparency(image: DynamicImage) -> RgbImage {
    if !image.color().has_alpha() {
        return image.into_rgb8();
    }
    let mut background = RgbaImage::from_pixel(image.width(), image.height(), Rgba([u8::MAX; 4]));
    imageops::overlay(&mut background, &image.into_rgba8(), 0, 0);
    DynamicImage::from(background).into_rgb8()
}

fn encode_jpeg(image: &RgbImage) -> ApiResult<Vec<u8>> {
    for quality in JPEG_QUALITIES {
        let mut jpeg = Vec::new();
        JpegEncoder::new_with_quality(&mut jpeg, quality)
            .encode_image(image)
            .map_err(create_image_error)?;
        if jpeg.len() <= MAX_PROOF_BYTES {
            return Ok(jpeg);
        }
    }
    Err(create_image_error(format!("cannot be compressed to {MAX_PROOF_BYTES} bytes")))
}

fn create_image_error(cause: impl Display) -> ApiError {
    ApiError::new(ErrorCode::InvalidImage, format!("proof is not a usable image: {cause}"))
}
