use reqwest::Method;
use sqlx::PgPool;

use super::support::*;

const ROUTES: [(Method, &str); 16] = [
    (Method::GET, "/staff/themes"),
    (Method::POST, "/staff/themes"),
    (Method::GET, "/staff/themes/{id}"),
    (Method::PUT, "/staff/themes/{id}"),
    (Method::DELETE, "/staff/themes/{id}"),
    (Method::PUT, "/staff/themes/{id}/quizzes/synthesis"),
    (Method::PUT, "/staff/themes/{id}/sheet"),
    (Method::PUT, "/staff/themes/{id}/approvals/sheet"),
    (Method::POST, "/staff/themes/{id}/discard"),
    (Method::POST, "/staff/themes/{id}/publish"),
    (Method::POST, "/staff/themes/{id}/withdraw"),
    (Method::GET, "/staff/weeks?month=2027-01-01"),
    (Method::GET, "/staff/weeks/next"),
    (Method::POST, "/staff/question-imports"),
    (Method::POST, "/staff/previews/answer"),
    (Method::POST, "/staff/previews/sheet"),
];

async fn assert_routes_fail(client: &TestClient, editor: &TestEditor, status: u16, code: &str) {
    for (method, template) in ROUTES {
        let path = template.replace("{id}", editor.draft["theme"].get_string("id"));
        send_request(client.build_request(method, path)).await.assert_error(status, code);
    }
}

#[sqlx::test(migrations = false)]
async fn every_route_requires_a_token(pool: PgPool) {
    let (server, editor) = set_up_empty_draft(pool).await;

    assert_routes_fail(&server.anonymous, &editor, 401, "unauthenticated").await;
}

#[sqlx::test(migrations = false)]
async fn every_route_requires_the_trainer_role(pool: PgPool) {
    let (server, editor) = set_up_empty_draft(pool).await;

    for kind in [AccountKind::New, AccountKind::Subscriber, AccountKind::Verifier] {
        let user = server.create_user(kind).await;
        assert_routes_fail(&user, &editor, 403, "role_required").await;
    }
}
