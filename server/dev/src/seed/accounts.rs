use std::collections::BTreeMap;

use posolo_server::accounts::model::{Profession, Role, VerificationStatus};
use sqlx::PgConnection;
use uuid::Uuid;

use super::{read_json, resolve_seed_path};
use crate::accounts::{AccountFixture, insert_account};

const EMAIL_SUFFIX: &str = "@posolo.test";

pub async fn seed_logins(transaction: &mut PgConnection) -> anyhow::Result<BTreeMap<String, Uuid>> {
    let fixtures: Vec<AccountFixture> = read_json(&resolve_seed_path("accounts.json"))?;
    let mut logins = BTreeMap::new();
    for fixture in fixtures {
        let name = fixture.email.trim_end_matches(EMAIL_SUFFIX).to_owned();
        logins.insert(name, insert_account(transaction, &fixture).await?);
    }
    Ok(logins)
}

pub async fn seed_peers(transaction: &mut PgConnection) -> anyhow::Result<Vec<Uuid>> {
    let peers: Vec<(String, Profession)> = read_json(&resolve_seed_path("peers.json"))?;
    let mut user_ids = Vec::new();
    for (index, (display_name, profession)) in peers.into_iter().enumerate() {
        let fixture = AccountFixture {
            email: format!("peer{index}{EMAIL_SUFFIX}"),
            display_name: Some(display_name),
            profession: Some(profession),
            role: Role::Learner,
            verification: VerificationStatus::Approved,
            subscription: Some("active".to_owned()),
        };
        user_ids.push(insert_account(transaction, &fixture).await?);
    }
    Ok(user_ids)
}
