mod client;
mod content;
mod mail;
mod quiz;
mod server;
mod users;

pub use client::*;
pub use content::*;
pub use quiz::*;
pub use server::*;
pub use users::*;
