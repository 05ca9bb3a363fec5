use reqwest::{Method, RequestBuilder, header::HeaderMap};
use serde_json::Value;

#[derive(Clone)]
pub struct TestClient {
    http_client: reqwest::Client,
    pub base_url: String,
    pub access_token: Option<String>,
}

impl TestClient {
    pub fn new(base_url: String) -> Self {
        // An empty root store skips loading the system's certificates for every test.
        let http_client = reqwest::Client::builder().no_proxy().tls_certs_only([]).build().unwrap();
        Self { http_client, base_url, access_token: None }
    }

    pub fn with_token(&self, access_token: &str) -> Self {
        Self { access_token: Some(access_token.to_owned()), ..self.clone() }
    }

    pub fn build_request(&self, method: Method, path: impl AsRef<str>) -> RequestBuilder {
        let request =
            self.http_client.request(method, format!("{}{}", self.base_url, path.as_ref()));
        match &self.access_token {
            Some(token) => request.bearer_auth(token),
            None => request,
        }
    }

    pub async fn get(&self, path: impl AsRef<str>) -> TestResponse {
        send_request(self.build_request(Method::GET, path)).await
    }

    pub async fn post(&self, path: impl AsRef<str>, body: Value) -> TestResponse {
        send_request(self.build_request(Method::POST, path).json(&body)).await
    }

    pub async fn put(&self, path: impl AsRef<str>, body: Value) -> TestResponse {
        send_request(self.build_request(Method::PUT, path).json(&body)).await
    }

    pub async fn delete(&self, path: impl AsRef<str>) -> TestResponse {
        send_request(self.build_request(Method::DELETE, path)).await
    }
}

pub async fn send_request(request: RequestBuilder) -> TestResponse {
    let response = request.send().await.unwrap();
    TestResponse {
        status: response.status().as_u16(),
        headers: response.headers().clone(),
        body: response.json().await.unwrap_or_default(),
    }
}

#[derive(Debug)]
pub struct TestResponse {
    pub status: u16,
    pub headers: HeaderMap,
    /// Null if the body is not JSON.
    pub body: Value,
}

impl TestResponse {
    /// Asserts a 2xx status and returns the body.
    #[track_caller]
    pub fn expect_success(self) -> Value {
        assert!((200..300).contains(&self.status), "status {}: {}", self.status, self.body);
        self.body
    }

    #[track_caller]
    pub fn assert_error(&self, expected_status: u16, expected_code: &str) {
        let actual = (self.status, self.body["code"].as_str());
        assert_eq!(actual, (expected_status, Some(expected_code)), "body: {}", self.body);
    }
}

pub trait JsonFields {
    fn get_string(&self, key: &str) -> &str;
    fn get_array(&self, key: &str) -> &[Value];

    /// The `field` of each element of the array at `key`.
    fn collect_field(&self, key: &str, field: &str) -> Vec<Value> {
        self.get_array(key).iter().map(|element| element[field].clone()).collect()
    }
}

impl JsonFields for Value {
    fn get_string(&self, key: &str) -> &str {
        self[key].as_str().unwrap_or_else(|| panic!("{key} is not a string in {self}"))
    }

    fn get_array(&self, key: &str) -> &[Value] {
        self[key].as_array().unwrap_or_else(|| panic!("{key} is not an array in {self}"))
    }
}
