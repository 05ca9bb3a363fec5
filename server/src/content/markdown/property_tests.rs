use proptest::prelude::*;
use proptest::sample::select;

use super::{ALLOWED_TAGS, render_markdown};
use crate::property_testing::create_seeded_config;

/// Text that no combination turns into markup of the dialect.
const LITERAL_TOKENS: &[&str] = &[
    "mg", "a", "5", "30", "µ", "β", "⁹", "<", ">", "> ", "≥", "≤", "±", "+ ", "~", "=", "%", "/",
    "\\", "`", "```", "&lt;", "<b>", "<!--", "[1]: ", "(", ")", "!", "_", "^", "2*3", "-2", "5**2",
    " ", "    ", "\t", "\u{a0}", "\n", "\n\n", "\r\n",
];
const MARKUP_TOKENS: &[&str] = &[
    " **",
    "**",
    "^{",
    "_{",
    "}",
    "|",
    "\n## ",
    "\n- ",
    "\n  - ",
    "\n\t\t- ",
    "\n1. ",
    "\n2. ",
    "\n   7. ",
    "\n99. ",
    "\n100. ",
    "\n  ",
    "|\n|---|---|\n|",
];
const MARKUP_CHARACTERS: &str = "*^_{}|#-";
/// Tokens that produce further tags, or would in standard Markdown.
const TAG_TOKENS: &[&str] = &[
    "\n> [!WARNING]\n> ",
    "\n> ",
    "[a](https://example.org)",
    "![a](https://example.org/\"b)",
    "<img src=a onerror=b>",
    "<script>",
    "</aside>",
    "\n# ",
    "\n#### ",
    "\n---\n",
];

fn generate_source(tokens: Vec<&'static str>) -> impl Strategy<Value = String> {
    prop::collection::vec(select(tokens), 0..40).prop_map(|tokens| tokens.concat())
}

fn filter_characters(text: &str, ignored_characters: &str) -> String {
    text.chars()
        .filter(|character| !character.is_whitespace() && !ignored_characters.contains(*character))
        .collect()
}

/// Returns each tag of `html`, without its angle brackets, and the text that follows it.
fn split_tags(html: &str) -> impl Iterator<Item = (&str, &str)> {
    html.split('<').filter_map(|fragment| fragment.split_once('>'))
}

/// Returns the text that a renderer displays for `html`, including list numbers.
fn extract_visible_text(html: &str) -> String {
    let mut output = String::new();
    let mut item_numbers: Vec<Option<u32>> = Vec::new();
    for (tag, text) in split_tags(html) {
        match tag.split('"').collect::<Vec<_>>()[..] {
            ["ul"] => item_numbers.push(None),
            ["ol"] => item_numbers.push(Some(1)),
            ["ol start=", number, ""] => item_numbers.push(Some(number.parse().unwrap())),
            ["/ul" | "/ol"] => {
                item_numbers.pop();
            }
            ["li"] => {
                if let Some(Some(number)) = item_numbers.last_mut() {
                    output.push_str(&format!("{number}."));
                    *number += 1;
                }
            }
            _ => {}
        }
        output.push_str(text);
    }
    output.replace("&lt;", "<").replace("&gt;", ">").replace("&nbsp;", " ").replace("&amp;", "&")
}

proptest! {
    #![proptest_config(create_seeded_config())]

    #[test]
    fn html_preserves_every_character_of_text_without_markup(
        source in generate_source(LITERAL_TOKENS.to_vec()),
    ) {
        let visible_text = extract_visible_text(&render_markdown(&source).html);
        prop_assert_eq!(filter_characters(&visible_text, ""), filter_characters(&source, ""));
    }

    #[test]
    fn html_preserves_letters_digits_and_signs_in_order(
        source in generate_source([LITERAL_TOKENS, MARKUP_TOKENS].concat()),
    ) {
        let visible_text = extract_visible_text(&render_markdown(&source).html);
        prop_assert_eq!(
            filter_characters(&visible_text, MARKUP_CHARACTERS),
            filter_characters(&source, MARKUP_CHARACTERS)
        );
    }

    #[test]
    fn html_contains_only_allowed_tags(
        source in generate_source([LITERAL_TOKENS, MARKUP_TOKENS, TAG_TOKENS].concat()),
    ) {
        for (tag, _) in split_tags(&render_markdown(&source).html) {
            let tag_name = tag.trim_start_matches('/').split(' ').next().unwrap();
            prop_assert!(ALLOWED_TAGS.contains(&tag_name), "unexpected tag <{tag}>");
        }
    }

    #[test]
    fn never_panics_on_arbitrary_text(source in "(?s).{0,200}") {
        render_markdown(&source);
    }
}
