use serde::Serialize;
use utoipa::ToSchema;

#[derive(Debug, Clone, Copy, PartialEq, Eq, thiserror::Error)]
#[error("question import failed at line {line_number}: {cause:?}")]
pub struct ImportError {
    /// One-based line number in the pasted text, counting blank lines.
    pub line_number: usize,
    pub cause: ImportErrorCause,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ImportErrorCause {
    /// The text is blank.
    NoQuestions,
    /// The line starts question 31.
    TooManyQuestions,
    /// No text precedes the options.
    MissingStem,
    /// The question has fewer than two options lettered from A.
    TooFewOptions,
    /// The line is option 11.
    TooManyOptions,
    /// The option has a letter and no text.
    EmptyOption,
    /// The option's letter repeats or skips a letter.
    OptionOutOfSequence,
    /// No `ANSWER` field follows the options that start on the line.
    MissingAnswer,
    /// The `ANSWER` value is not a list of distinct letters.
    InvalidAnswer,
    /// The `ANSWER` value has a letter that no option has.
    AnswerOutOfRange,
    /// The `POINTS` value is not an integer from 1 to 100.
    InvalidPoints,
    /// The question already has this field.
    DuplicateField,
    /// The line belongs to no stem, option or explanation.
    UnexpectedText,
    /// The line has a mail quote prefix that other lines lack.
    InconsistentQuoting,
    /// The line is either a title or the start of the first stem.
    AmbiguousTitle,
    /// The line is either a new option or the continuation of the previous one.
    AmbiguousOption,
    /// The line belongs to either the previous question or the next stem.
    AmbiguousStemStart,
    /// The question that starts on the line has a stem over the length limit.
    StemTooLong,
    /// The question that starts on the line has an option over the length limit.
    OptionTooLong,
    /// The question that starts on the line has an explanation over the length limit.
    ExplanationTooLong,
}
