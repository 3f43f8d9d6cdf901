from dataclasses import dataclass
from uuid import uuid4

import pytest


@dataclass
class ForemanAccess:
    client: object
    member_id: str
    link_token: str

    def sign_in(self, pin="4711"):
        return self.client.post("/auth/foreman", json={"linkToken": self.link_token, "pin": pin})

    def send_wrong_pins(self, count):
        return [self.sign_in("0000") for _ in range(count)]


@pytest.fixture
def access(client, admin):
    """A foreman with the PIN 4711."""
    body = {"id": str(uuid4()), "name": "Ahmet", "pin": "4711", "locale": "de"}
    url = admin.post("/members/foremen", body).json()["url"]
    return ForemanAccess(client, body["id"], url.removeprefix("http://testserver/f/"))
