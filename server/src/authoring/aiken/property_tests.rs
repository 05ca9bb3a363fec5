use proptest::collection::vec;
use proptest::prelude::*;
use proptest::sample::{Index, select};

use super::{MAX_OPTION_COUNT, ParsedOption, ParsedQuestion, parse_questions};
use crate::property_testing::create_seeded_config;

const CLINICAL_TEXTS: &[&str] = &[
    "CrCl <30 mL/min",
    "> 75 years",
    "≥ 80 µg",
    "10⁹/L",
    "5*2 mg then 3*4 mg",
    "2.5 mg daily.",
    "-2 SD",
    "E. coli is isolated.",
    "A. baumannii",
    "A man has AF.",
    "b.i.d. dosing",
    "Answer the patient first.",
    "Point-of-care INR?",
    "Q10 levels",
];
const SYNTAX_TOKENS: &[&str] = &[
    "\n",
    "\n\n",
    "\nA. ",
    "\nB. ",
    "\n(c) ",
    "\nA. Yes\nB. No\nANSWER: A\n",
    "\nANSWER: ",
    "\nEXPLANATION: ",
    "\nPOINTS: ",
    "\n1. ",
    "\n2. ",
    "\nQ65535",
    "> ",
    "A",
    "2",
    "µ",
    "quiz",
    "Safe?",
    "\u{feff}",
    "\r",
];

/// One way to write questions. In a label, `#` stands for the number or the letter.
#[derive(Debug)]
struct TextFormat {
    title: &'static str,
    number_label: &'static str,
    option_label: &'static str,
    is_lowercase: bool,
    field_separator: &'static str,
    field_order: Vec<usize>,
    answer_separator: &'static str,
    block_separator: &'static str,
    line_prefix: &'static str,
    line_terminator: &'static str,
    space: &'static str,
    byte_order_mark: &'static str,
}

prop_compose! {
    fn generate_format()(
        title in select(&["", "Week 3 quiz\n\n"]),
        number_label in select(&["", "#. ", "#) ", "(#) ", "Q#: ", "Question #\n"]),
        option_label in select(&["#. ", "#) ", "(#) ", "#)", "#: ", "# - ", "#\t"]),
        is_lowercase in any::<bool>(),
        field_separator in select(&[": ", ":", " : ", " - ", " – ", " = "]),
        field_order in Just(vec![0, 1, 2]).prop_shuffle(),
        answer_separator in select(&[", ", ",", "; ", " ", " and ", " & "]),
        block_separator in select(&["\n", "\n\n"]),
        line_prefix in select(&["", "  ", "> ", ">> "]),
        line_terminator in select(&["\n", "\r\n", "\r", " \n", "\u{b}"]),
        space in select(&[" ", "  ", "\t", "\u{a0}", "\u{202f}"]),
        byte_order_mark in select(&["", "\u{feff}"]),
    ) -> TextFormat {
        TextFormat {
            title, number_label, option_label, is_lowercase, field_separator, field_order,
            answer_separator, block_separator, line_prefix, line_terminator, space, byte_order_mark,
        }
    }
}

prop_compose! {
    fn generate_question()(
        stem_lines in vec(select(CLINICAL_TEXTS), 1..4),
        options in vec((select(CLINICAL_TEXTS), prop::bool::weighted(0.2)), 2..=MAX_OPTION_COUNT),
        correct_index in any::<Index>(),
        explanation_lines in vec(select(CLINICAL_TEXTS), 1..4),
        points in 1..=100,
    ) -> ParsedQuestion {
        let mut options: Vec<ParsedOption> = options
            .into_iter()
            .map(|(text, correct)| ParsedOption { text: text.to_owned(), correct })
            .collect();
        correct_index.get_mut(&mut options).correct = true;
        ParsedQuestion {
            stem: stem_lines.join("\n"),
            multiple: options.iter().filter(|option| option.correct).count() > 1,
            options,
            explanation: explanation_lines.join("\n"),
            points,
        }
    }
}

fn format_question(question: &ParsedQuestion, number: usize, format: &TextFormat) -> String {
    let apply_case = |label: &str| {
        if format.is_lowercase { label.to_lowercase() } else { label.to_owned() }
    };
    let mut blocks = vec![format.number_label.replace('#', &number.to_string()) + &question.stem];
    let mut correct_letters = Vec::new();
    for (letter, option) in ('A'..).zip(&question.options) {
        let letter = apply_case(&letter.to_string());
        blocks.push(format.option_label.replace('#', &letter) + &option.text);
        if option.correct {
            correct_letters.push(letter);
        }
    }
    let fields = [
        ("ANSWER", correct_letters.join(format.answer_separator)),
        ("EXPLANATION", question.explanation.clone()),
        ("POINTS", question.points.to_string()),
    ];
    for index in &format.field_order {
        let (name, value) = &fields[*index];
        blocks.push(apply_case(name) + format.field_separator + value);
    }
    blocks.join(format.block_separator) + "\n\n"
}

fn format_questions(questions: &[ParsedQuestion], format: &TextFormat) -> String {
    let mut text = format.title.to_owned();
    for (number, question) in (1..).zip(questions) {
        text.push_str(&format_question(question, number, format));
    }
    let text: String =
        text.lines().flat_map(|line| [format.line_prefix, line, format.line_terminator]).collect();
    format.byte_order_mark.to_owned() + &text.replace(' ', format.space)
}

proptest! {
    #![proptest_config(create_seeded_config())]

    #[test]
    fn round_trips_questions_in_every_format(
        questions in vec(generate_question(), 1..4),
        format in generate_format(),
    ) {
        // A tab cannot mark an option when tabs also separate words.
        prop_assume!(format.option_label != "#\t" || format.space != "\t");
        let text = format_questions(&questions, &format);
        prop_assert_eq!(parse_questions(&text), Ok(questions), "{:?}", text);
    }

    #[test]
    fn returns_complete_questions_or_an_existing_line_number(
        tokens in vec(select(SYNTAX_TOKENS), 0..12),
    ) {
        let text = tokens.concat();
        match parse_questions(&text) {
            Ok(questions) => for question in questions {
                prop_assert!(!question.stem.is_empty());
                prop_assert!(question.options.len() >= 2);
                prop_assert!(question.options.iter().any(|option| option.correct));
            },
            Err(error) => {
                let line_count = text.split(['\n', '\r']).count();
                prop_assert!((1..=line_count).contains(&error.line_number));
            }
        }
    }

    #[test]
    fn never_panics_on_arbitrary_text(text in "(?s).{0,200}") {
        let _ = parse_questions(&text);
    }
}
