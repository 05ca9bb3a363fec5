use super::render_markdown;

const CLINICAL_TEXTS: &[&str] = &[
    "CrCl <30 mL/min",
    "≥ 80",
    "50 µg of a β-blocker",
    "10⁹/L",
    "5*2 mg then 3*4 mg",
    "5**2 then 3**4",
    "5 ** 2 then 3 ** 4",
    "12%** versus 15%**",
    "*p<0.05, **p<0.01, ***p<0.001",
    ">75 years",
    "> 75 years",
    "+ 5 mg",
    "* with food",
    "-2 SD",
    "-",
    "---",
    "===",
    "#1 cause",
    "type #",
    "~5 mg to ~10 mg",
    "~~5 mg~~",
    "a_b_c",
    "_a_ __b__",
    "10^9 and 10^6",
    "x^{} y_{",
    r"a\*b \\ c\",
    "`5 mg`",
    "```",
    "&lt; &#60; &",
    "[1]: note",
    "[1]: https://example.org",
    "1) first",
    "05. May",
    "150. Then stop",
    "<b>5 mg</b>",
    "<script>alert(1)</script>",
    "<!-- note -->",
    "<https://example.org>",
    "[label](http://example.org)",
    "[label](javascript:alert(1))",
    "[Na](mmol/L)",
    "> [!TIP]",
];

#[track_caller]
fn assert_html(markdown: &str, expected_html: &str) {
    assert_eq!(render_markdown(markdown).html.replace('\n', ""), expected_html);
}

/// Substitutes each clinical text for `TEXT` in both templates.
#[track_caller]
fn assert_clinical_texts_preserved(markdown_template: &str, html_template: &str) {
    for text in CLINICAL_TEXTS {
        let escaped_text = text.replace('&', "&amp;").replace('<', "&lt;").replace('>', "&gt;");
        assert_html(
            &markdown_template.replace("TEXT", text),
            &html_template.replace("TEXT", &escaped_text),
        );
    }
}

#[test]
fn preserves_clinical_text_in_paragraph() {
    assert_clinical_texts_preserved("TEXT", "<p>TEXT</p>");
}

#[test]
fn preserves_clinical_text_in_continuation_line() {
    assert_clinical_texts_preserved("Dose\nTEXT\nEnd", "<p>Dose<br>TEXT<br>End</p>");
}

#[test]
fn preserves_clinical_text_in_indented_line() {
    assert_clinical_texts_preserved("      TEXT", "<p>TEXT</p>");
}

#[test]
fn preserves_clinical_text_in_heading() {
    assert_clinical_texts_preserved("## TEXT", "<h2>TEXT</h2>");
}

#[test]
fn preserves_clinical_text_in_list_item() {
    assert_clinical_texts_preserved("- TEXT\n  TEXT", "<ul><li>TEXT<br>TEXT</li></ul>");
}

#[test]
fn preserves_clinical_text_in_callout() {
    assert_clinical_texts_preserved(
        "> [!NOTE]\n> TEXT",
        r#"<aside class="note"><p>TEXT</p></aside>"#,
    );
}

#[test]
fn preserves_clinical_text_in_table_cell() {
    assert_clinical_texts_preserved(
        "|A|\n|-|\n|TEXT|",
        "<table><thead><tr><th>A</th></tr></thead><tbody><tr><td>TEXT</td></tr></tbody></table>",
    );
}

#[test]
fn renders_blank_source_as_empty_html() {
    assert_html(" \n\n", "");
}

#[test]
fn renders_headings_at_levels_2_and_3() {
    assert_html("# A\n## B\n### C", "<h2>A</h2><h2>B</h2><h3>C</h3>");
}

#[test]
fn accepts_byte_order_mark_and_crlf() {
    assert_html("\u{feff}## A\r\nB\r\nC", "<h2>A</h2><p>B<br>C</p>");
}

#[test]
fn renders_bold_text() {
    assert_html("**Dose:** (**5 mg**)", "<p><strong>Dose:</strong> (<strong>5 mg</strong>)</p>");
}

#[test]
fn preserves_exponent_inside_bold_text() {
    assert_html("**5**2 mg**", "<p><strong>5**2 mg</strong></p>");
}

#[test]
fn preserves_unmatched_bold_marker() {
    assert_html("**a **5 mg**", "<p>**a <strong>5 mg</strong></p>");
}

#[test]
fn renders_superscript_and_subscript() {
    assert_html("10^{9}/L, B_{12}", "<p>10<sup>9</sup>/L, B<sub>12</sub></p>");
}

#[test]
fn renders_https_link_with_parentheses() {
    assert_html(
        "[**Trial**](https://example.org/S01(13)6?a=1&copy=2)",
        r#"<p><a href="https://example.org/S01(13)6?a=1&amp;copy=2"><strong>Trial</strong></a></p>"#,
    );
}

#[test]
fn renders_consecutive_numbers_as_one_list() {
    assert_html("1. a\n2. b", "<ol><li>a</li><li>b</li></ol>");
}

#[test]
fn preserves_list_numbers_out_of_sequence() {
    assert_html("2. a\n5. b", r#"<ol start="2"><li>a</li></ol><ol start="5"><li>b</li></ol>"#);
}

#[test]
fn renders_bullets_pasted_from_word() {
    assert_html("•\ta\n\u{f0b7}\tb", "<ul><li>a</li><li>b</li></ul>");
}

#[test]
fn nests_lists_by_indentation() {
    assert_html("1. a\n  - b\n2. c", "<ol><li>a<ul><li>b</li></ul></li><li>c</li></ol>");
}

#[test]
fn renders_indented_list_at_top_level() {
    assert_html("\t\t- a\n\t\t- b", "<ul><li>a</li><li>b</li></ul>");
}

#[test]
fn ends_list_at_unindented_text() {
    assert_html("- a\nb", "<ul><li>a</li></ul><p>b</p>");
}

#[test]
fn renders_blocks_inside_callout() {
    assert_html(
        "> [!WARNING]\n> a\n>\n> - b",
        r#"<aside class="warning"><p>a</p><ul><li>b</li></ul></aside>"#,
    );
}

#[test]
fn ends_callout_at_line_without_prefix() {
    assert_html(
        "> [!NOTE]\n> a\n\n> 75 years",
        r#"<aside class="note"><p>a</p></aside><p>&gt; 75 years</p>"#,
    );
}

#[test]
fn preserves_sign_without_space_in_callout() {
    assert_html("> [!NOTE]\n>75 years", r#"<aside class="note"><p>&gt;75 years</p></aside>"#);
}

#[test]
fn separates_adjacent_callouts() {
    assert_html(
        "> [!NOTE] a\n> [!warning] b",
        r#"<aside class="note"><p>a</p></aside><aside class="warning"><p>b</p></aside>"#,
    );
}

#[test]
fn preserves_surplus_table_cells() {
    let html = render_markdown("| A |\n|---|\n| 1 | 2 |").html;
    assert!(html.contains("<td>1</td><td>2</td>"), "{html}");
}

#[test]
fn renders_row_of_21_cells_as_text() {
    let row = "|1".repeat(21);
    let html = render_markdown(&format!("| A |\n|---|\n{row}")).html;
    assert!(html.contains(&format!("<p>{row}</p>")), "{html}");
}

#[test]
fn plain_text_separates_blocks_and_cells() {
    let sheet = render_markdown("## A\nb\n- c\n  - d\n\ne | f\n--|--\ng | h");
    assert_eq!(sheet.plain_text, "A\nb\nc\nd\ne f\ng h");
}

#[test]
fn plain_text_omits_markup() {
    let sheet = render_markdown("**a** [b](https://example.org) <30");
    assert_eq!(sheet.plain_text, "a b <30");
}

#[test]
fn plain_text_includes_list_numbers() {
    let sheet = render_markdown("1. a\n2. b\n7. c");
    assert_eq!(sheet.plain_text, "1. a\n2. b\n7. c");
}

#[test]
fn plain_text_distinguishes_superscript_from_base() {
    let sheet = render_markdown("10^{9}/L, 2^{n}");
    assert_eq!(sheet.plain_text, "10⁹/L, 2^(n)");
}

#[test]
fn plain_text_joins_subscript_to_base() {
    let sheet = render_markdown("HbA_{1c}");
    assert_eq!(sheet.plain_text, "HbA1c");
}

#[test]
fn plain_text_omits_nul_characters() {
    assert_eq!(render_markdown("5 mg\0").plain_text, "5 mg");
}
