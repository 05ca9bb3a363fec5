use std::ops::Deref;

use posolo_server::auth::sessions::create_session;
use uuid::Uuid;

use super::{TestClient, TestServer};

#[derive(Clone, Copy, Debug, PartialEq)]
pub enum AccountKind {
    New,
    Pending,
    Rejected,
    Unsubscribed,
    Subscriber,
    InGrace,
    Expired,
    Revoked,
    Trainer,
    Verifier,
}

/// Dereferences to a client that sends the user's access token.
pub struct TestUser {
    pub id: Uuid,
    pub email: String,
    client: TestClient,
}

impl Deref for TestUser {
    type Target = TestClient;

    fn deref(&self) -> &TestClient {
        &self.client
    }
}

impl TestServer {
    /// Inserts a signed-in account that has no usable password.
    pub async fn create_user(&self, kind: AccountKind) -> TestUser {
        let (role, verification, subscription_state) = match kind {
            AccountKind::New => ("learner", "none", None),
            AccountKind::Pending => ("learner", "pending", None),
            AccountKind::Rejected => ("learner", "rejected", None),
            AccountKind::Unsubscribed => ("learner", "approved", None),
            AccountKind::Subscriber => ("learner", "approved", Some("active")),
            AccountKind::InGrace => ("learner", "approved", Some("grace")),
            AccountKind::Expired => ("learner", "approved", Some("expired")),
            AccountKind::Revoked => ("learner", "approved", Some("revoked")),
            AccountKind::Trainer => ("trainer", "none", None),
            AccountKind::Verifier => ("verifier", "none", None),
        };
        let id = Uuid::new_v4();
        let email = format!("{id}@example.org");
        sqlx::query(
            "WITH new_user AS (
                 INSERT INTO users (id, email, password_hash, display_name, profession, role, verification)
                 VALUES ($1, $2, '', 'Test User', 'pharmacist', $3::user_role, $4::verification_status)
             )
             INSERT INTO subscriptions (store, original_transaction_id, user_id, plan, state, expires_at)
             SELECT 'apple', $1, $1, 'monthly', $5::subscription_state, now() + interval '10 days'
             WHERE $5 IS NOT NULL",
        )
        .bind(id)
        .bind(&email)
        .bind(role)
        .bind(verification)
        .bind(subscription_state)
        .execute(&self.state.pool)
        .await
        .unwrap();

        let tokens = create_session(&self.state, id).await.unwrap();
        TestUser { id, email, client: self.anonymous.with_token(&tokens.access_token) }
    }
}
