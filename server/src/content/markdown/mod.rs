//! Renders the Markdown dialect of sheets, described in `docs/content-formats.md`.
//!
//! CommonMark reads clinical text as markup: it renders `5*2 mg then 3*4 mg` without its
//! asterisks. The source is therefore first converted to CommonMark in which only the
//! dialect's constructs are markup and all other punctuation is escaped.

mod blocks;
mod inline;
mod lists;
mod plain_text;
mod tables;

#[cfg(test)]
mod property_tests;
#[cfg(test)]
mod tests;

use std::sync::LazyLock;

use pulldown_cmark::{Event, Options, Parser, TextMergeStream, html::push_html};

const ALLOWED_TAGS: [&str; 18] = [
    "a", "aside", "br", "h2", "h3", "li", "ol", "p", "strong", "sub", "sup", "table", "tbody",
    "td", "th", "thead", "tr", "ul",
];

/// Defence in depth: the conversion already escapes any HTML in the source.
static SANITIZER: LazyLock<ammonia::Builder<'static>> = LazyLock::new(|| {
    let mut builder = ammonia::Builder::empty();
    builder
        .add_tags(ALLOWED_TAGS)
        .add_tag_attributes("a", ["href"])
        .add_tag_attributes("ol", ["start"])
        .add_allowed_classes("aside", ["note", "warning"])
        .url_schemes(["https"].into())
        .link_rel(None);
    builder
});

#[derive(Debug, Clone, PartialEq, Eq)]
pub struct RenderedSheet {
    /// Sanitised HTML.
    pub html: String,
    /// Unescaped text for full-text search and excerpts, with one line per block or table row.
    pub plain_text: String,
}

/// Renders `markdown`. Any character that is not markup of the dialect stays visible.
pub fn render_markdown(markdown: &str) -> RenderedSheet {
    let commonmark = blocks::convert_document(markdown);
    let parser = Parser::new_ext(&commonmark, Options::ENABLE_TABLES);
    let events: Vec<Event> = TextMergeStream::new(parser).collect();
    RenderedSheet { plain_text: plain_text::extract_plain_text(&events), html: render_html(events) }
}

fn render_html(events: Vec<Event>) -> String {
    let events = events.into_iter().map(|event| match event {
        Event::SoftBreak => Event::InlineHtml("<br>".into()),
        other => other,
    });
    let mut html = String::new();
    push_html(&mut html, events);
    SANITIZER.clean(&html).to_string()
}
