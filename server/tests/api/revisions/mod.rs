mod changes;
mod feedback;
pub mod fixtures;
mod notices;
