//! Argon2id hashing, off the async threads.

use std::{num::NonZero, sync::LazyLock, thread::available_parallelism};

use argon2::{
    Argon2,
    password_hash::{PasswordHasher, PasswordVerifier, phc::PasswordHash},
};
use tokio::{sync::Semaphore, task::spawn_blocking};

/// Hashing takes at most half of the cores, so a burst of logins cannot stall other requests.
static HASHING_PERMITS: LazyLock<Semaphore> = LazyLock::new(|| {
    let core_count = available_parallelism().map_or(1, NonZero::get);
    Semaphore::new(core_count.div_ceil(2))
});

pub async fn hash_password(password: String) -> anyhow::Result<String> {
    run_hasher(move |hasher| Ok(hasher.hash_password(password.as_bytes())?.to_string())).await
}

/// `stored_hash` is `None` for an unknown account. That case still costs one hash, so the response
/// time does not reveal whether the account exists. A value that is not a hash matches nothing.
pub async fn verify_password(
    password: String,
    stored_hash: Option<String>,
) -> anyhow::Result<bool> {
    let Some(stored_hash) = stored_hash else {
        hash_password(password).await?;
        return Ok(false);
    };
    run_hasher(move |hasher| {
        Ok(PasswordHash::new(&stored_hash)
            .is_ok_and(|hash| hasher.verify_password(password.as_bytes(), &hash).is_ok()))
    })
    .await
}

async fn run_hasher<T: Send + 'static>(
    task: impl FnOnce(Argon2) -> anyhow::Result<T> + Send + 'static,
) -> anyhow::Result<T> {
    let permit = HASHING_PERMITS.acquire().await?;
    spawn_blocking(move || {
        // The permit lives in this closure, which keeps running if the client disconnects.
        let _permit = permit;
        task(Argon2::default())
    })
    .await?
}
