use sqlx::PgPool;

use super::{
    add_bookmark, list_offline_titles, list_titles, publish_numbered_sheets, set_up_reader,
};
use crate::support::*;

#[sqlx::test(migrations = false)]
async fn sheets_are_listed_newest_first(pool: PgPool) {
    let (server, learner) = set_up_reader(pool).await;
    publish_numbered_sheets(&server, 3).await;

    assert_eq!(list_titles(&learner, "/sheets").await, ["Week 0", "Week 1", "Week 2"]);
}

#[sqlx::test(migrations = false)]
async fn cursor_continues_after_the_first_page(pool: PgPool) {
    let (server, learner) = set_up_reader(pool).await;
    publish_numbered_sheets(&server, 21).await;
    let first_page = learner.get("/sheets").await.expect_success();

    let path = format!("/sheets?cursor={}", first_page.get_string("nextCursor"));

    assert_eq!(list_titles(&learner, &path).await, ["Week 20"]);
}

#[sqlx::test(migrations = false)]
async fn offline_list_is_the_union_of_the_ten_newest_sheets_and_the_bookmarks(pool: PgPool) {
    let (server, learner) = set_up_reader(pool).await;
    let themes = publish_numbered_sheets(&server, 12).await;
    add_bookmark(&learner, &themes[0]).await.expect_success();
    add_bookmark(&learner, &themes[11]).await.expect_success();

    let expected_titles: Vec<_> =
        (0..10).chain([11]).map(|index| format!("Week {index}")).collect();
    assert_eq!(list_offline_titles(&learner).await, expected_titles);
}

#[sqlx::test(migrations = false)]
async fn offline_list_reports_a_revision_as_a_new_version(pool: PgPool) {
    let (server, learner) = set_up_reader(pool).await;
    let theme = server.publish_theme(ThemeFixture::default()).await;

    let revision = ThemeFixture { sheet_markdown: "New dose".to_owned(), ..Default::default() };
    server.revise_theme(&theme, revision, "Dose lowered").await;

    assert_eq!(learner.get("/sheets/offline").await.expect_success()[0]["version"], 2);
}
