//! Text fields whose length limits are declared once.

use utoipa::openapi::{ObjectBuilder, Type};

/// Defines a trimmed string type of `min..=max` Unicode code points.
///
/// The limits validate requests and appear in the OpenAPI schema of the same name, from which the
/// app's forms take them. A request field of this type needs `#[garde(dive)]`.
#[macro_export]
macro_rules! define_text {
    ($(#[$attribute:meta])* $name:ident, $min:tt..=$max:tt) => {
        $(#[$attribute])*
        #[derive(Clone, Debug, PartialEq, Eq, serde::Deserialize, serde::Serialize, garde::Validate)]
        #[serde(from = "String")]
        #[garde(transparent)]
        pub struct $name(
            #[garde(length(chars, min = $min, max = $max), custom($crate::http::text::reject_nul))]
            String,
        );

        impl From<String> for $name {
            fn from(value: String) -> Self {
                Self(value.trim().to_owned())
            }
        }

        impl $name {
            pub fn as_str(&self) -> &str {
                &self.0
            }
        }

        impl utoipa::PartialSchema for $name {
            fn schema() -> utoipa::openapi::RefOr<utoipa::openapi::Schema> {
                $crate::http::text::create_text_schema($min, $max).into()
            }
        }

        impl utoipa::ToSchema for $name {}
    };
}

pub fn create_text_schema(min_length: usize, max_length: usize) -> ObjectBuilder {
    ObjectBuilder::new()
        .schema_type(Type::String)
        .min_length(Some(min_length))
        .max_length(Some(max_length))
}

/// Validation rule: PostgreSQL's `text` and `jsonb` cannot hold U+0000.
pub fn reject_nul(value: &str, _context: &()) -> garde::Result {
    if value.contains('\0') {
        return Err(garde::Error::new("contains a NUL character"));
    }
    Ok(())
}
