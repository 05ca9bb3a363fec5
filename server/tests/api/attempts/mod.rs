mod answer;
mod finish;
mod start;
mod statistics;
