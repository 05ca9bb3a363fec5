//! Identifies the origin of a request for rate limiting.

use std::{
    fmt,
    net::{IpAddr, Ipv6Addr, SocketAddr},
};

use anyhow::Context;
use axum::{
    extract::{ConnectInfo, FromRequestParts},
    http::{HeaderMap, request::Parts},
};

use crate::{
    error::{ApiError, ApiResult},
    state::AppState,
};

const IPV6_PREFIX_MASK: Ipv6Addr = Ipv6Addr::from_bits(u128::MAX << 64);

/// The client's IPv4 address, or its IPv6 /64 prefix, within which it can choose any address.
pub struct ClientNetwork(IpAddr);

impl From<IpAddr> for ClientNetwork {
    fn from(address: IpAddr) -> Self {
        match address.to_canonical() {
            IpAddr::V6(address) => Self((address & IPV6_PREFIX_MASK).into()),
            address => Self(address),
        }
    }
}

impl fmt::Display for ClientNetwork {
    fn fmt(&self, formatter: &mut fmt::Formatter) -> fmt::Result {
        self.0.fmt(formatter)
    }
}

impl FromRequestParts<AppState> for ClientNetwork {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let ConnectInfo::<SocketAddr>(peer_address) =
            parts.extensions.get().context("request has no peer address")?;
        let forwarded_address =
            find_forwarded_address(&parts.headers, state.config.trusted_proxy_count);
        Ok(forwarded_address.unwrap_or(peer_address.ip()).into())
    }
}

/// Each trusted proxy appends one entry to X-Forwarded-For. Earlier entries come from the client.
fn find_forwarded_address(headers: &HeaderMap, trusted_proxy_count: usize) -> Option<IpAddr> {
    let entry = headers
        .get_all("x-forwarded-for")
        .iter()
        .flat_map(|value| value.as_bytes().split(|&byte| byte == b','))
        .nth_back(trusted_proxy_count.checked_sub(1)?)?;
    let entry = str::from_utf8(entry).ok()?.trim();
    // Some proxies append the port too.
    entry.parse().or_else(|_| entry.parse().map(|address: SocketAddr| address.ip())).ok()
}

#[cfg(test)]
mod tests {
    use super::*;

    fn find_address(header_value: &str, trusted_proxy_count: usize) -> Option<String> {
        let mut headers = HeaderMap::new();
        headers.insert("x-forwarded-for", header_value.parse().unwrap());
        find_forwarded_address(&headers, trusted_proxy_count).map(|address| address.to_string())
    }

    fn format_network(address: &str) -> String {
        ClientNetwork::from(address.parse::<IpAddr>().unwrap()).to_string()
    }

    #[test]
    fn header_is_ignored_without_a_trusted_proxy() {
        assert_eq!(find_address("192.0.2.1", 0), None);
    }

    #[test]
    fn entry_of_the_outermost_trusted_proxy_is_used() {
        assert_eq!(find_address("192.0.2.1, 192.0.2.2, 192.0.2.3", 2).unwrap(), "192.0.2.2");
    }

    #[test]
    fn port_of_an_entry_is_dropped() {
        assert_eq!(find_address("192.0.2.1:4711", 1).unwrap(), "192.0.2.1");
    }

    #[test]
    fn ipv6_address_is_reduced_to_its_prefix() {
        assert_eq!(format_network("2001:db8:1:2:3:4:5:6"), "2001:db8:1:2::");
    }

    #[test]
    fn ipv4_mapped_address_is_an_ipv4_address() {
        assert_eq!(format_network("::ffff:192.0.2.1"), "192.0.2.1");
    }
}
