//! A certificate chain in the shape of Apple's.

use base64::{Engine, prelude::BASE64_STANDARD};
use jsonwebtoken::{Algorithm, EncodingKey, Header};
use rcgen::{
    BasicConstraints, CertificateParams, CertifiedIssuer, CustomExtension, DnType, IsCa, KeyPair,
    PKCS_ECDSA_P256_SHA256, PKCS_ECDSA_P384_SHA384,
};
use serde_json::Value;

const INTERMEDIATE_OID: &[u64] = &[1, 2, 840, 113635, 100, 6, 2, 1];
const LEAF_OID: &[u64] = &[1, 2, 840, 113635, 100, 6, 11, 1];
const DER_NULL: [u8; 2] = [0x05, 0x00];

pub struct CertificateChain {
    /// DER certificates: leaf, intermediate, root.
    pub certificates: [Vec<u8>; 3],
    pub leaf_key: EncodingKey,
}

impl CertificateChain {
    pub fn generate() -> Self {
        let authority = IsCa::Ca(BasicConstraints::Unconstrained);
        let root_key = KeyPair::generate_for(&PKCS_ECDSA_P384_SHA384).unwrap();
        let intermediate_key = KeyPair::generate_for(&PKCS_ECDSA_P384_SHA384).unwrap();
        let leaf_key = KeyPair::generate_for(&PKCS_ECDSA_P256_SHA256).unwrap();

        let root_params = build_params("Root", authority, None);
        let root = CertifiedIssuer::self_signed(root_params, root_key).unwrap();
        let intermediate_params = build_params("Intermediate", authority, Some(INTERMEDIATE_OID));
        let intermediate =
            CertifiedIssuer::signed_by(intermediate_params, intermediate_key, &root).unwrap();
        let leaf_params = build_params("Leaf", IsCa::ExplicitNoCa, Some(LEAF_OID));
        let leaf = leaf_params.signed_by(&leaf_key, &intermediate).unwrap();
        Self {
            certificates: [leaf.der(), intermediate.der(), root.der()].map(|der| der.to_vec()),
            leaf_key: EncodingKey::from_ec_der(&leaf_key.serialize_der()),
        }
    }

    pub fn sign_payload(&self, payload: &Value) -> String {
        let mut header = Header::new(Algorithm::ES256);
        header.x5c =
            Some(self.certificates.iter().map(|der| BASE64_STANDARD.encode(der)).collect());
        jsonwebtoken::encode(&header, payload, &self.leaf_key).unwrap()
    }
}

fn build_params(name: &str, is_ca: IsCa, extension_oid: Option<&[u64]>) -> CertificateParams {
    let mut params = CertificateParams::default();
    params.distinguished_name.push(DnType::CommonName, name);
    params.is_ca = is_ca;
    let extension =
        extension_oid.map(|oid| CustomExtension::from_oid_content(oid, DER_NULL.into()));
    params.custom_extensions.extend(extension);
    params
}
