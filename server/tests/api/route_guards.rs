//! Driven by the OpenAPI document, so that a new route without a guard fails here.

use posolo_server::http::router::create_openapi;
use reqwest::Method;
use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::{AccountKind::*, *};

/// Each authenticates its caller in another way, or needs no caller.
const PUBLIC_ROUTES: [&str; 9] = [
    "/auth/login",
    "/auth/logout",
    "/auth/password-reset",
    "/auth/password-reset/confirm",
    "/auth/refresh",
    "/auth/register",
    "/health",
    "/subscriptions/notifications/apple",
    "/subscriptions/notifications/google",
];

/// What an account can use before its status is approved.
const UNVERIFIED_ROUTE_PREFIXES: [&str; 4] =
    ["/account", "/devices", "/profile", "/subscriptions/current"];

fn is_verifier_route(route: &str) -> bool {
    route.starts_with("/staff/verifications")
}

fn is_trainer_route(route: &str) -> bool {
    route.starts_with("/staff/") && !is_verifier_route(route)
}

fn is_learner_route(route: &str) -> bool {
    !PUBLIC_ROUTES.contains(&route)
        && !route.starts_with("/staff/")
        && !UNVERIFIED_ROUTE_PREFIXES.iter().any(|prefix| route.starts_with(prefix))
}

/// Calls every operation of the selected routes, and asserts that each fails with `expected_code`.
async fn assert_routes_refuse(
    client: &TestClient,
    is_selected: fn(&str) -> bool,
    expected_code: &str,
) {
    let document = json!(create_openapi());
    let paths = document["paths"].as_object().unwrap();
    let routes: Vec<_> = paths.iter().filter(|(route, _)| is_selected(route)).collect();
    assert!(!routes.is_empty());

    let id = Uuid::nil().to_string();
    for (route, operations) in routes {
        let segments: Vec<_> = route
            .split('/')
            .map(|segment| if segment.starts_with('{') { &id } else { segment })
            .collect();
        for method in operations.as_object().unwrap().keys() {
            let http_method: Method = method.to_uppercase().parse().unwrap();
            let response =
                send_request(client.build_request(http_method, segments.join("/"))).await;
            assert_eq!(response.body["code"], expected_code, "{method} {route}");
        }
    }
}

#[sqlx::test(migrations = false)]
async fn every_non_public_operation_requires_a_token(pool: PgPool) {
    let server = spawn_test_server(pool).await;

    assert_routes_refuse(
        &server.anonymous,
        |route| !PUBLIC_ROUTES.contains(&route),
        "unauthenticated",
    )
    .await;
}

#[sqlx::test(migrations = false)]
async fn every_learner_operation_requires_approval(pool: PgPool) {
    let server = spawn_test_server(pool).await;
    let applicant = server.create_user(Pending).await;

    assert_routes_refuse(&applicant, is_learner_route, "verification_required").await;
}

#[sqlx::test(migrations = false)]
async fn every_trainer_operation_refuses_the_other_roles(pool: PgPool) {
    let server = spawn_test_server(pool).await;

    for kind in [Subscriber, Verifier] {
        let user = server.create_user(kind).await;
        assert_routes_refuse(&user, is_trainer_route, "role_required").await;
    }
}

#[sqlx::test(migrations = false)]
async fn every_verifier_operation_refuses_the_other_roles(pool: PgPool) {
    let server = spawn_test_server(pool).await;

    for kind in [Subscriber, Trainer] {
        let user = server.create_user(kind).await;
        assert_routes_refuse(&user, is_verifier_route, "role_required").await;
    }
}
