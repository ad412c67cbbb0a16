"""A small SMTP server on loopback that keeps what it receives, and can refuse, hang up or require TLS."""

import socketserver
import ssl
import threading
from base64 import b64decode
from contextlib import contextmanager, suppress
from datetime import UTC, datetime, timedelta
from email import message_from_bytes, policy
from ipaddress import ip_address

from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec

HANG_UP = "hang up"


class SmtpHandler(socketserver.StreamRequestHandler):
    def handle(self):
        # A client that rejects the certificate, or is killed, ends the connection at any point.
        with suppress(OSError):
            if self.server.security == "tls":
                self.start_tls()
            self.send_reply("220 ready" if self.server.is_available else "421 unavailable")
            while (line := self.rfile.readline()) and self.handle_command(line.decode().strip()):
                pass

    def send_reply(self, reply):
        self.wfile.write(f"{reply}\r\n".encode())

    def start_tls(self):
        self.request = self.server.tls_context.wrap_socket(self.request, server_side=True)
        self.setup()

    def handle_command(self, command):
        """Returns whether the connection stays open."""
        verb = command.split(" ")[0].upper()
        reply = "250 accepted"
        if verb == "EHLO":
            reply = "250-STARTTLS\r\n" * (self.server.security == "starttls") + "250 AUTH PLAIN"
            reply = f"250-mail.test\r\n{reply}"
        elif verb == "STARTTLS":
            self.send_reply("220 ready")
            self.start_tls()
            return True
        elif verb == "AUTH":
            self.server.logins.append(tuple(b64decode(command.split(" ")[2]).decode().split("\0")[1:]))
            reply = "235 authenticated"
        elif verb == "RCPT":
            reply = self.server.replies_by_recipient.get(command.partition("<")[2].rstrip(">"), reply)
        elif verb == "DATA":
            self.send_reply("354 continue")
            return self.receive_message()
        elif verb == "QUIT":
            reply = "221 closing"
        if reply == HANG_UP:
            return False
        self.send_reply(reply)
        return verb != "QUIT"

    def receive_message(self):
        lines = []
        while (line := self.rfile.readline()) != b".\r\n":
            if not line:
                return False
            lines.append(line.removeprefix(b"."))
        content = b"".join(lines)
        if len(content) > self.server.max_message_bytes:
            self.send_reply("552 too large")
        else:
            self.server.messages.append(message_from_bytes(content, policy=policy.default))
            self.send_reply("250 accepted")
        return True


class MailServer(socketserver.ThreadingTCPServer):
    daemon_threads = True

    def __init__(self, security, tls_context):
        super().__init__(("127.0.0.1", 0), SmtpHandler)
        self.port = self.server_address[1]
        self.security = security
        self.tls_context = tls_context
        self.is_available = True
        self.replies_by_recipient = {}
        self.max_message_bytes = 10_000_000
        self.messages = []
        self.logins = []

    def list_recipients(self):
        return sorted(message["To"] for message in self.messages)

    def list_subjects(self):
        return [message["Subject"] for message in self.messages]


@contextmanager
def run_mail_server(security="none", tls_context=None):
    with MailServer(security, tls_context) as server:
        threading.Thread(target=server.serve_forever, args=[0.01], daemon=True).start()
        try:
            yield server
        finally:
            server.shutdown()


def build_mail_environment(mail_server):
    return {
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(mail_server.port),
        "SMTP_SECURITY": mail_server.security,
        "MAIL_FROM": "Gantry <gantry@authority.test>",
    }


def create_tls_context(certificate_file, address="127.0.0.1"):
    """Writes a self-signed certificate for `address` with its key, and returns a server context that presents it."""
    key = ec.generate_private_key(ec.SECP256R1())
    name = x509.Name([x509.NameAttribute(x509.NameOID.COMMON_NAME, "mail.test")])
    now = datetime.now(UTC)
    certificate = (
        x509.CertificateBuilder(name, name, key.public_key(), 1, now - timedelta(days=1), now + timedelta(days=1))
        .add_extension(x509.SubjectAlternativeName([x509.IPAddress(ip_address(address))]), critical=False)
        .sign(key, hashes.SHA256())
    )
    pem = serialization.Encoding.PEM
    key_bytes = key.private_bytes(pem, serialization.PrivateFormat.PKCS8, serialization.NoEncryption())
    certificate_file.write_bytes(certificate.public_bytes(pem) + key_bytes)
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    context.load_cert_chain(certificate_file)
    return context
