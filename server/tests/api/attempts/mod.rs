mod answer;
mod answer_batches;
mod finish;
mod peer_rates;
mod question_statistics;
mod start;
mod statistics;
