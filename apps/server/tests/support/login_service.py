"""A minimal OpenID Connect provider whose answers a test can set."""

import time
from functools import cache

import jwt
from cryptography.hazmat.primitives.asymmetric import rsa
from fastapi import FastAPI, Request
from fastapi.responses import JSONResponse, PlainTextResponse

NONCE = "nonce-of-the-tests"
SESSION_REQUEST = {
    "code": "authorization-code",
    "codeVerifier": "v" * 43,
    "redirectUri": "org.gantry.app:/sign-in",
    "nonce": NONCE,
}


@cache
def generate_key(name):
    """Returns the same key for the same `name`, since generating one is slow."""
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


class FakeLoginService:
    def __init__(self):
        self.issuer = None
        self.is_down = False
        self.claims = {"sub": "account-1", "name": "Sam Rivera", "email": "sam@example.org", "groups": "fieldAgent"}
        self.user_info = {"sub": "account-1"}
        self.signing_key, self.algorithm = generate_key("published"), "RS256"
        self.token_error = None
        self.token_requests = []
        self.app = FastAPI()
        self.app.get("/.well-known/openid-configuration")(self.get_metadata)
        self.app.get("/keys")(self.get_keys)
        self.app.get("/userinfo")(self.get_user_info)
        self.app.post("/token")(self.issue_token)

    async def __call__(self, scope, receive, send):
        app = PlainTextResponse("Bad Gateway", 502) if self.is_down else self.app
        await app(scope, receive, send)

    async def get_metadata(self):
        return {
            "issuer": self.issuer,
            "authorization_endpoint": f"{self.issuer}/authorize",
            "token_endpoint": f"{self.issuer}/token",
            "jwks_uri": f"{self.issuer}/keys",
            "userinfo_endpoint": f"{self.issuer}/userinfo",
        }

    async def get_keys(self):
        key = jwt.algorithms.RSAAlgorithm.to_jwk(generate_key("published").public_key(), as_dict=True)
        return {"keys": [key | {"kid": "key-1"}]}

    async def get_user_info(self):
        return self.user_info

    async def issue_token(self, request: Request):
        self.token_requests.append(dict(await request.form()) | {"authorization": request.headers.get("authorization")})
        if self.token_error:
            return JSONResponse({"error": self.token_error}, 400)
        claims = {"iss": self.issuer, "aud": "gantry", "exp": time.time() + 300, "nonce": NONCE} | self.claims
        id_token = jwt.encode(claims, self.signing_key, self.algorithm, headers={"kid": "key-1"})
        return {"id_token": id_token, "access_token": "provider-access-token", "token_type": "Bearer"}
