from dev.fakes.mail import extract_sign_in_code

EMAIL = "an@example.com"


class SignInClient:
    """Calls the `/auth` routes, and reads codes from the fake mail sender."""

    def __init__(self, http_client, mail_sender):
        self.http_client = http_client
        self.mail_sender = mail_sender

    async def request_code(self, email=EMAIL, language="en"):
        body = {"email": email, "language": language}
        return await self.http_client.post("/auth/request", json=body)

    async def obtain_code(self, email=EMAIL):
        (await self.request_code(email)).raise_for_status()
        return extract_sign_in_code(self.mail_sender.sent_mails[-1])

    async def verify_code(self, code, email=EMAIL, language="en"):
        body = {"email": email, "code": code, "language": language}
        return await self.http_client.post("/auth/verify", json=body)

    async def submit_incorrect_codes(self, correct_code, count=1):
        incorrect_code = "111111" if correct_code == "000000" else "000000"
        return [await self.verify_code(incorrect_code) for _ in range(count)]

    async def sign_in(self, email=EMAIL):
        response = await self.verify_code(await self.obtain_code(email), email)
        return response.raise_for_status().json()

    async def refresh_tokens(self, tokens):
        body = {"refresh_token": tokens["refresh_token"]}
        return await self.http_client.post("/auth/refresh", json=body)

    async def get_profile(self, access_token):
        headers = {"Authorization": f"Bearer {access_token}"}
        return await self.http_client.get("/me", headers=headers)
