//! Parts of the OpenAPI document that apply to every operation.

use utoipa::{
    OpenApi as _,
    openapi::{
        Content, OpenApi, Ref, RefOr, ResponseBuilder,
        security::{Http, HttpAuthScheme, SecurityScheme},
    },
};

use crate::error::ErrorBody;

/// An operation requires a bearer token unless it declares `security(())`.
#[derive(utoipa::OpenApi)]
#[openapi(
    info(title = "Posolo API"),
    components(schemas(ErrorBody)),
    security(("accessToken" = []))
)]
struct BaseDocument;

/// Adds the title, the security scheme and the error response to the routes' own document.
pub fn complete_document(routes: OpenApi) -> OpenApi {
    let mut document = BaseDocument::openapi().merge_from(routes);
    document.info.license = None;
    document.components.get_or_insert_default().add_security_scheme(
        "accessToken",
        SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer)),
    );

    let error_response = ResponseBuilder::new()
        .description("The request failed; `code` names the cause.")
        .content("application/json", Content::new(Some(Ref::from_schema_name("ErrorBody"))))
        .build();
    for path in document.paths.paths.values_mut() {
        let operations =
            [&mut path.get, &mut path.post, &mut path.put, &mut path.patch, &mut path.delete];
        for operation in operations.into_iter().flatten() {
            let responses = &mut operation.responses.responses;
            for response in responses.values_mut() {
                // OpenAPI 3.1 requires a description, which utoipa omits while it is empty.
                if let RefOr::T(response) = response
                    && response.description.is_empty()
                {
                    response.description = "Success.".to_owned();
                }
            }
            responses.insert("default".to_owned(), error_response.clone().into());
        }
    }
    document
}
