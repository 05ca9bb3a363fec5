//! Configuration shared by the property tests.

use proptest::test_runner::{Config, RngSeed};

/// Generates the same cases on every run. `PROPTEST_CASES` sets their number.
pub fn create_seeded_config() -> Config {
    Config { rng_seed: RngSeed::Fixed(1), failure_persistence: None, ..Config::default() }
}
