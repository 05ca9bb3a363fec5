fn main() {
    // `sqlx::migrate!` embeds this directory but cannot make Cargo watch it for new files.
    println!("cargo:rerun-if-changed=migrations");
}
