//! The real SMTP transport against a listener on the loopback interface.

use posolo_server::mail::{
    Mail, MailAttachment, MailTransport,
    smtp::{SmtpConfig, SmtpMailTransport},
};
use tokio::{
    io::{AsyncBufReadExt, AsyncWriteExt, BufReader},
    net::TcpListener,
};

const ACCEPTED: &str = "250 OK\r\n";
const DEFERRED: &str = "451 Try again later\r\n";

/// Receives one message, answers it with `final_reply`, and returns every line that the client sent.
async fn receive_message(listener: TcpListener, final_reply: &str) -> String {
    let (reader, mut writer) = listener.accept().await.unwrap().0.into_split();
    let mut lines = BufReader::new(reader).lines();
    let mut transcript = String::new();
    writer.write_all(b"220 localhost\r\n").await.unwrap();
    while let Some(command) = lines.next_line().await.unwrap().filter(|line| line != "DATA") {
        transcript += &format!("{command}\n");
        writer.write_all(ACCEPTED.as_bytes()).await.unwrap();
    }
    writer.write_all(b"354 Send the message\r\n").await.unwrap();
    while let Some(line) = lines.next_line().await.unwrap().filter(|line| line != ".") {
        transcript += &format!("{line}\n");
    }
    writer.write_all(final_reply.as_bytes()).await.unwrap();
    transcript
}

async fn send_to_listener(
    attachment: Option<MailAttachment>,
    final_reply: &str,
) -> anyhow::Result<String> {
    let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
    let config = SmtpConfig {
        smtp_url: format!("smtp://{}", listener.local_addr().unwrap()).into(),
        mail_sender: "Posolo <hello@example.org>".parse().unwrap(),
    };
    let transport = SmtpMailTransport::new(&config).unwrap();
    let mail = Mail {
        recipient: "camille@example.org".to_owned(),
        subject: "Renal dosing".to_owned(),
        body: "Reduce the dose to 50 µg if CrCl <30 mL/min.".to_owned(),
        attachment,
    };
    let (result, transcript) =
        tokio::join!(transport.send_mail(&mail), receive_message(listener, final_reply));
    result.map(|()| transcript)
}

#[tokio::test]
async fn listener_receives_the_envelope_and_the_text() {
    let transcript = send_to_listener(None, ACCEPTED).await.unwrap();

    for expected_line in [
        "MAIL FROM:<hello@example.org>",
        "RCPT TO:<camille@example.org>",
        "Subject: Renal dosing",
        "Content-Type: text/plain; charset=utf-8",
        "Reduce the dose to 50 =C2=B5g if CrCl <30 mL/min.",
    ] {
        assert!(transcript.contains(expected_line), "{expected_line:?} is not in:\n{transcript}");
    }
}

#[tokio::test]
async fn attachment_is_a_named_part() {
    let attachment = MailAttachment {
        file_name: "scores.csv".to_owned(),
        content_type: "text/csv".to_owned(),
        content: "theme,score".to_owned(),
    };

    let transcript = send_to_listener(Some(attachment), ACCEPTED).await.unwrap();

    assert!(transcript.contains(r#"attachment; filename="scores.csv""#), "{transcript}");
}

#[tokio::test]
async fn deferred_message_is_an_error() {
    let error = send_to_listener(None, DEFERRED).await.unwrap_err();

    assert!(error.to_string().contains("451"), "{error}");
}
