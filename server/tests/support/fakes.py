from datetime import timedelta

from app.errors import UpstreamError


class FakeClock:
    def __init__(self, now):
        self.now = now

    def __call__(self):
        return self.now

    def advance(self, **duration):
        self.now += timedelta(**duration)


class FakeMailer:
    def __init__(self):
        self.messages = []
        self.is_down = False

    def send_message(self, message):
        if self.is_down:
            raise UpstreamError("the fake SMTP server is down")
        self.messages.append(message)
