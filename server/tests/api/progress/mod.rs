mod access;
mod history;
mod learning_record;
mod totals;
