use super::{ParsedOption, ParsedQuestion, parse_questions};

/// The options and answer of a valid question, on three lines.
const BODY: &str = "A. Yes\nB. No\nANSWER: A";

#[track_caller]
fn parse_first_question(text: &str) -> ParsedQuestion {
    parse_questions(text).unwrap().remove(0)
}

#[track_caller]
fn assert_stems(text: &str, expected_stems: &[&str]) {
    let questions = parse_questions(text).unwrap();
    let stems: Vec<&str> = questions.iter().map(|question| question.stem.as_str()).collect();
    assert_eq!(stems, expected_stems);
}

#[track_caller]
fn assert_first_explanation(text: &str, expected_explanation: &str) {
    assert_eq!(parse_first_question(text).explanation, expected_explanation);
}

#[test]
fn parses_every_field() {
    let text = "Which inhibit factor Xa?\nA. Apixaban\nB. Dabigatran\nC. Edoxaban\n\
                ANSWER: A, C\nEXPLANATION: Dabigatran inhibits thrombin.\nPOINTS: 2";
    let expected_options = [("Apixaban", true), ("Dabigatran", false), ("Edoxaban", true)]
        .map(|(text, correct)| ParsedOption { text: text.to_owned(), correct });
    let expected_question = ParsedQuestion {
        stem: "Which inhibit factor Xa?".to_owned(),
        multiple: true,
        options: expected_options.to_vec(),
        explanation: "Dabigatran inhibits thrombin.".to_owned(),
        points: 2,
    };
    assert_eq!(parse_questions(text), Ok(vec![expected_question]));
}

#[test]
fn defaults_to_one_point() {
    let question = parse_first_question(&format!("Safe?\n{BODY}"));
    assert_eq!(question.points, 1);
}

#[test]
fn accepts_points_without_separator() {
    let question = parse_first_question(&format!("Safe?\n{BODY}\nEXPLANATION: Yes.\nPoints 3"));
    assert_eq!(question.points, 3);
}

#[test]
fn accepts_answer_that_repeats_its_option() {
    let question = parse_first_question("Safe?\nA. Yes\nB. No\nANSWER: B. No");
    assert!(question.options[1].correct);
}

#[test]
fn joins_wrapped_option_that_starts_with_abbreviation() {
    let question = parse_first_question("Dose?\na. 5 mg\nb.i.d.\nb. None\nANSWER: A");
    assert_eq!(question.options[0].text, "5 mg b.i.d.");
}

#[test]
fn joins_wrapped_option_that_starts_with_species() {
    let question = parse_first_question("Cause?\nA. Resistant\nE. coli\nB. None\nANSWER: A");
    assert_eq!(question.options[0].text, "Resistant E. coli");
}

#[test]
fn preserves_stem_line_with_letter_other_than_a() {
    assert_stems(
        &format!("Cultures grow\nE. coli and\nB. cepacia. Treat?\n{BODY}"),
        &["Cultures grow\nE. coli and\nB. cepacia. Treat?"],
    );
}

#[test]
fn preserves_stem_that_starts_with_species() {
    assert_stems(&format!("A. baumannii grows. Treat?\n{BODY}"), &["A. baumannii grows. Treat?"]);
}

#[test]
fn preserves_dose_at_start_of_stem() {
    assert_stems(&format!("2.5 mg?\n{BODY}\n5 - 10 mg?\n{BODY}"), &["2.5 mg?", "5 - 10 mg?"]);
}

#[test]
fn preserves_stem_that_starts_with_field_keyword() {
    assert_stems(&format!("Point-of-care INR?\n{BODY}"), &["Point-of-care INR?"]);
}

#[test]
fn preserves_numbered_statements_in_stem() {
    assert_stems(&format!("Consider\n1. Age\n2. Weight\n{BODY}"), &["Consider\n1. Age\n2. Weight"]);
}

#[test]
fn preserves_case_description_in_first_stem() {
    assert_stems(&format!("A man has AF.\n\nTreat?\n{BODY}"), &["A man has AF.\n\nTreat?"]);
}

#[test]
fn preserves_greater_than_sign() {
    assert_stems(&format!("> 75 years: treat?\n{BODY}"), &["> 75 years: treat?"]);
}

#[test]
fn strips_only_the_shared_mail_quoting() {
    assert_stems(
        "Ana <ana@example.org> wrote:\n> > 75 years?\n> A. Yes\n>\n> B. No\n> ANSWER: A",
        &["> 75 years?"],
    );
}

#[test]
fn skips_title_above_numbered_question() {
    assert_stems(&format!("Anticoagulants\n1. Safe?\n{BODY}"), &["Safe?"]);
}

#[test]
fn skips_title_with_digit_inside_word() {
    assert_stems(&format!("SGLT2 inhibitors\n1. Safe?\n{BODY}"), &["Safe?"]);
}

#[test]
fn skips_explicit_title_above_unnumbered_question() {
    assert_stems(&format!("Week 3 quiz\n\nSafe?\n{BODY}"), &["Safe?"]);
}

#[test]
fn skips_horizontal_rule() {
    assert_stems(&format!("Safe?\n{BODY}\n-----\nTreat?\n{BODY}"), &["Safe?", "Treat?"]);
}

#[test]
fn finds_single_line_stem_directly_after_explanation() {
    assert_stems(
        &format!("Safe?\n{BODY}\nEXPLANATION: Yes.\nTreat?\n{BODY}"),
        &["Safe?", "Treat?"],
    );
}

#[test]
fn defaults_to_empty_explanation() {
    assert_first_explanation(&format!("Safe?\n{BODY}"), "");
}

#[test]
fn accepts_explanation_below_its_label() {
    assert_first_explanation(
        &format!("Safe?\n{BODY}\nEXPLANATION:\n\nYes.\n\nTreat?\n{BODY}"),
        "Yes.",
    );
}

#[test]
fn extends_explanation_to_next_question_number() {
    assert_first_explanation(
        &format!("1. Safe?\n{BODY}\nEXPLANATION: Yes.\n\nAlways.\n\n2. Treat?\n{BODY}"),
        "Yes.\n\nAlways.",
    );
}

#[test]
fn extends_explanation_to_next_field() {
    assert_first_explanation(
        &format!("Safe?\n{BODY}\nEXPLANATION: Yes.\n\nAlways.\nPOINTS: 1"),
        "Yes.\n\nAlways.",
    );
}

#[test]
fn preserves_numbered_list_in_explanation() {
    assert_first_explanation(
        &format!("1. Safe?\n{BODY}\nEXPLANATION:\n1. Age\n2. Weight\n2. Treat?\n{BODY}"),
        "1. Age\n2. Weight",
    );
}

#[test]
fn preserves_lettered_list_in_explanation() {
    assert_first_explanation(
        &format!("Safe?\n{BODY}\nEXPLANATION:\nA. Right\nB. Wrong\n\nTreat?\n{BODY}"),
        "A. Right\nB. Wrong",
    );
}

#[test]
fn preserves_numbered_statements_at_start_of_stem() {
    assert_stems(&format!("1. Age\n2. Weight\nWhich?\n{BODY}"), &["1. Age\n2. Weight\nWhich?"]);
}

#[test]
fn accepts_empty_explanation_before_numbered_question() {
    assert_stems(
        &format!("1. Safe?\n{BODY}\nEXPLANATION:\n\n2. Treat?\n{BODY}"),
        &["Safe?", "Treat?"],
    );
}

#[test]
fn removes_nul_characters() {
    assert_stems(&format!("Safe?\0\n{BODY}"), &["Safe?"]);
}
