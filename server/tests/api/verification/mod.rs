mod images;
mod queue;
mod transitions;
mod upload;

use std::{fs, io::Cursor, path::PathBuf};

use image::{DynamicImage, ImageFormat};
use reqwest::{
    Method,
    multipart::{Form, Part},
};
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::*;

const REASON: &str = "The card expired <2 years ago.";

fn encode_image(image: &DynamicImage, format: ImageFormat) -> Vec<u8> {
    let mut file = Cursor::new(Vec::new());
    image.write_to(&mut file, format).unwrap();
    file.into_inner()
}

fn build_jpeg() -> Vec<u8> {
    encode_image(&DynamicImage::new_rgb8(64, 48), ImageFormat::Jpeg)
}

fn build_form(display_name: &'static str, profession: &'static str, file: Vec<u8>) -> Form {
    let proof = Part::bytes(file).file_name("card.jpg").mime_str("image/jpeg").unwrap();
    Form::new()
        .text("displayName", display_name)
        .text("profession", profession)
        .part("proof", proof)
}

async fn post_form(client: &TestClient, form: Form) -> TestResponse {
    send_request(client.build_request(Method::POST, "/profile/proof").multipart(form)).await
}

async fn submit_proof(client: &TestClient, file: Vec<u8>) -> TestResponse {
    post_form(client, build_form("Idris B.", "student", file)).await
}

async fn get_verification(user: &TestUser) -> Value {
    user.get("/account").await.expect_success()["verification"].clone()
}

pub fn list_proof_files(server: &TestServer) -> Vec<PathBuf> {
    let entries = fs::read_dir(&server.state.config.proof_directory).unwrap();
    entries.map(|entry| entry.unwrap().path()).collect()
}

async fn set_up_applicant(pool: PgPool) -> (TestServer, TestUser) {
    let server = spawn_test_server(pool).await;
    let applicant = server.create_user(AccountKind::New).await;
    (server, applicant)
}

pub struct TestSubmission {
    id: String,
    pub applicant: TestUser,
    verifier: TestUser,
}

/// A server with one pending submission and a verifier.
pub async fn set_up_submission(pool: PgPool) -> (TestServer, TestSubmission) {
    let (server, applicant) = set_up_applicant(pool).await;
    submit_proof(&applicant, build_jpeg()).await.expect_success();
    let verifier = server.create_user(AccountKind::Verifier).await;
    let queue = verifier.get("/staff/verifications").await.expect_success();
    let id = queue["items"][0].get_string("id").to_owned();
    (server, TestSubmission { id, applicant, verifier })
}

impl TestSubmission {
    fn build_path(&self, action: &str) -> String {
        format!("/staff/verifications/{}/{action}", self.id)
    }

    async fn post_approval(&self) -> TestResponse {
        self.verifier.post(self.build_path("approve"), json!({})).await
    }

    async fn post_rejection(&self, reason: &str) -> TestResponse {
        self.verifier.post(self.build_path("reject"), json!({ "reason": reason })).await
    }

    /// Rejects this submission, submits another, and returns the applicant's account.
    async fn replace_proof(&self) -> Value {
        self.post_rejection(REASON).await.expect_success();
        submit_proof(&self.applicant, build_jpeg()).await.expect_success()
    }

    async fn get_queue(&self) -> Value {
        self.verifier.get("/staff/verifications").await.expect_success()
    }
}
