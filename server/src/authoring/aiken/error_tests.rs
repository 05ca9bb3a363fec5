use super::ImportErrorCause::{self, *};
use super::{ImportError, parse_questions};

/// The options and answer of a valid question, on three lines.
const BODY: &str = "A. Yes\nB. No\nANSWER: A";

#[track_caller]
fn assert_error(text: &str, line_number: usize, cause: ImportErrorCause) {
    let expected_error = ImportError { line_number, cause };
    assert_eq!(parse_questions(text), Err(expected_error), "{text}");
}

#[test]
fn rejects_question_31() {
    assert_error(&format!("Safe?\n{BODY}\n").repeat(31), 121, TooManyQuestions);
}

#[test]
fn rejects_option_11() {
    let options: String = ('A'..='K').map(|letter| format!("{letter}. Dose\n")).collect();
    assert_error(&format!("Which?\n{options}ANSWER: A"), 12, TooManyOptions);
}

#[test]
fn rejects_answer_that_is_not_a_list_of_distinct_letters() {
    for value in ["", "A or B", "A/B", "A-B", "AB", "A, A", "2", "B. Yes"] {
        assert_error(&format!("Safe?\nA. Yes\nB. No\nANSWER: {value}"), 4, InvalidAnswer);
    }
}

#[test]
fn rejects_points_other_than_integers_from_1_to_100() {
    for suffix in [":", ": 0", ": 101", " -1", ": 1.5", ": 1,5", ": two"] {
        assert_error(&format!("Safe?\n{BODY}\nPOINTS{suffix}"), 5, InvalidPoints);
    }
}

#[test]
fn rejects_blank_text() {
    assert_error(" \n\n", 1, NoQuestions);
}

#[test]
fn rejects_first_question_without_stem() {
    assert_error(&format!("1.\n{BODY}"), 1, MissingStem);
}

#[test]
fn rejects_later_question_without_stem() {
    assert_error(&format!("Safe?\n{BODY}\nEXPLANATION: Yes.\n{BODY}"), 6, MissingStem);
}

#[test]
fn rejects_question_without_options() {
    assert_error("Safe?\nANSWER: A", 1, TooFewOptions);
}

#[test]
fn rejects_single_option() {
    assert_error("Safe?\nA. Yes\nANSWER: A", 2, TooFewOptions);
}

#[test]
fn rejects_empty_option() {
    assert_error("Safe?\nA. Yes\nB.\nANSWER: A", 3, EmptyOption);
}

#[test]
fn rejects_skipped_letter() {
    assert_error("Safe?\nA. Yes\nC. No\nANSWER: A", 3, OptionOutOfSequence);
}

#[test]
fn rejects_repeated_letter() {
    assert_error(&format!("Safe?\nA. Maybe\n{BODY}"), 3, OptionOutOfSequence);
}

#[test]
fn rejects_missing_answer_at_end_of_text() {
    assert_error("Safe?\nA. Yes\nB. No", 2, MissingAnswer);
}

#[test]
fn rejects_missing_answer_before_next_question() {
    assert_error(&format!("Safe?\nA. Yes\nB. No\n\nTreat?\n{BODY}"), 2, MissingAnswer);
}

#[test]
fn rejects_fields_without_answer() {
    assert_error("Safe?\nA. Yes\nB. No\nPOINTS: 2", 2, MissingAnswer);
}

#[test]
fn rejects_answer_without_matching_option() {
    assert_error("Safe?\nA. Yes\nB. No\nANSWER: C", 4, AnswerOutOfRange);
}

#[test]
fn rejects_second_answer() {
    assert_error(&format!("Safe?\n{BODY}\nANSWER: B"), 5, DuplicateField);
}

#[test]
fn rejects_paragraph_between_options() {
    assert_error("Safe?\nA. Yes\n\nNote\nB. No\nANSWER: A", 4, UnexpectedText);
}

#[test]
fn rejects_mail_signature() {
    assert_error(&format!("Safe?\n{BODY}\nEXPLANATION: Yes.\n\nRegards,\nAna"), 7, UnexpectedText);
}

#[test]
fn rejects_section_heading_after_explanation() {
    assert_error(
        &format!("1. Safe?\n{BODY}\nEXPLANATION: Yes.\n\nPart 2\n\n2. Treat?\n{BODY}"),
        7,
        UnexpectedText,
    );
}

#[test]
fn rejects_partial_mail_quoting() {
    assert_error("Safe?\nA. Yes\n> B. No\nANSWER: A", 3, InconsistentQuoting);
}

#[test]
fn rejects_line_that_may_be_title_or_stem() {
    assert_error(&format!("Man, 82, CrCl 25 mL/min\n\nTreat?\n{BODY}"), 1, AmbiguousTitle);
}

#[test]
fn rejects_case_description_above_question_number() {
    assert_error(&format!("A man has AF.\n\n1. Treat?\n{BODY}"), 1, AmbiguousTitle);
}

#[test]
fn rejects_patient_values_above_question_number() {
    assert_error(&format!("Man, 82, CrCl 25 mL/min\n1. Treat?\n{BODY}"), 1, AmbiguousTitle);
}

#[test]
fn rejects_wrapped_option_that_starts_with_next_letter() {
    assert_error("Cause?\nA. None\nB. Toxigenic\nC. difficile\nANSWER: B", 4, AmbiguousOption);
}

#[test]
fn rejects_unseparated_explanation_and_stem() {
    assert_error(
        &format!("Safe?\n{BODY}\nEXPLANATION: Yes.\nHe is 82.\nTreat?\n{BODY}"),
        6,
        AmbiguousStemStart,
    );
}

#[test]
fn rejects_paragraph_between_explanation_and_unnumbered_stem() {
    assert_error(
        &format!("Safe?\n{BODY}\nEXPLANATION: Yes.\n\nHe is 82.\n\nTreat?\n{BODY}"),
        7,
        AmbiguousStemStart,
    );
}

#[test]
fn rejects_unlabelled_explanation() {
    assert_error(&format!("Safe?\n{BODY}\nIt is safe.\n\nTreat?\n{BODY}"), 5, AmbiguousStemStart);
}

#[test]
fn line_number_counts_blank_crlf_lines() {
    assert_error("\r\nSafe?\r\n\r\nA. Yes\r\nB.\r\nANSWER: A", 5, EmptyOption);
}

#[test]
fn rejects_multi_line_paragraph_after_empty_explanation() {
    assert_error(
        &format!("Safe?\n{BODY}\nEXPLANATION:\n\nHe is 82.\nTreat?\n{BODY}"),
        8,
        AmbiguousStemStart,
    );
}
