use rcgen::{KeyPair, PKCS_ECDSA_P384_SHA384};

use super::{mock_app_store::MockAppStore, *};

fn get_startup_error(arguments: &[String]) -> String {
    create_stores(arguments, DEFAULT_STORE_TIMEOUT).err().unwrap().to_string()
}

#[sqlx::test(migrations = false)]
async fn unconfigured_store_refuses_receipts(pool: PgPool) {
    let (_server, learner) = set_up_server(pool, &[], DEFAULT_STORE_TIMEOUT).await;
    for store in ["apple", "google"] {
        learner.send_receipt(store, "receipt").await.assert_error(422, "store_not_configured");
    }
}

#[sqlx::test(migrations = false)]
async fn unconfigured_store_refuses_notifications(pool: PgPool) {
    let (server, _learner) = set_up_server(pool, &[], DEFAULT_STORE_TIMEOUT).await;
    for (store, body) in [
        ("apple", json!({ "signedPayload": "payload" })),
        ("google", json!({ "message": { "data": "e30=" } })),
    ] {
        let path = format!("/subscriptions/notifications/{store}");

        server.anonymous.post(path, body).await.assert_error(422, "store_not_configured");
    }
}

#[test]
fn incomplete_apple_settings_name_the_missing_one() {
    assert!(get_startup_error(&["--apple-key-id=id".to_owned()]).contains("--apple-root-files"));
}

#[test]
fn incomplete_google_settings_name_the_missing_one() {
    let arguments = ["--google-key-file=key.json".to_owned()];

    assert!(get_startup_error(&arguments).contains("--google-push-email"));
}

#[tokio::test]
async fn root_certificate_in_pem_format_is_refused_at_startup() {
    let store = MockAppStore::start().await;
    std::fs::write(&store.root_file, "-----BEGIN CERTIFICATE-----").unwrap();

    assert!(get_startup_error(&store.list_arguments()).ends_with("is not DER"));
}

#[tokio::test]
async fn api_key_on_another_curve_is_refused_at_startup() {
    let store = MockAppStore::start().await;
    let key = KeyPair::generate_for(&PKCS_ECDSA_P384_SHA384).unwrap();
    std::fs::write(&store.key_file, key.serialize_pem()).unwrap();

    assert_eq!(get_startup_error(&store.list_arguments()), "APPLE_KEY_FILE is not a P-256 key");
}
