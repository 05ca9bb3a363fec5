use std::path::PathBuf;

use async_trait::async_trait;
use posolo_server::mail::{Mail, MailTransport};
use tokio::fs;
use uuid::Uuid;

/// Writes each mail to a JSON file. File names sort in sending order.
pub struct FileMailTransport {
    output_directory: PathBuf,
}

impl FileMailTransport {
    pub async fn create(output_directory: PathBuf) -> anyhow::Result<Self> {
        fs::create_dir_all(&output_directory).await?;
        Ok(Self { output_directory })
    }
}

#[async_trait]
impl MailTransport for FileMailTransport {
    async fn send_mail(&self, mail: &Mail) -> anyhow::Result<()> {
        let path = self.output_directory.join(format!("{}.json", Uuid::now_v7()));
        // The rename keeps a reader that polls the directory from seeing a partial file.
        let temporary_path = path.with_extension("tmp");
        fs::write(&temporary_path, serde_json::to_vec_pretty(mail)?).await?;
        fs::rename(temporary_path, &path).await?;
        tracing::info!(path = %path.display(), "mail written");
        Ok(())
    }
}
