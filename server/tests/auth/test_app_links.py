import pytest


def test_landing_page_opens_the_app_in_the_foreman_language(client, access):
    page = client.get(f"/f/{access.link_token}")

    assert f'href="reinblick://f/{access.link_token}"' in page.text
    assert "App öffnen" in page.text


def test_landing_page_reveals_nothing_to_others(client, access):
    page = client.get(f"/f/{access.link_token}")

    assert page.headers["Referrer-Policy"] == "no-referrer"
    assert "http" not in page.text
    assert "Ahmet" not in page.text


def test_unknown_link_is_explained_in_the_browser_language(client):
    page = client.get("/f/unknown", headers={"Accept-Language": "en-GB,en;q=0.9"})

    assert page.status_code == 404
    assert "This link no longer works" in page.text
    assert "reinblick://" not in page.text


@pytest.mark.parametrize("name", ["apple-app-site-association", "assetlinks.json"])
def test_association_file_is_absent_without_its_setting(client, name):
    assert client.get(f"/.well-known/{name}").status_code == 404


def test_apple_association_claims_foreman_links(client, settings):
    settings.apple_team_id = "A1B2C3D4E5"

    [details] = client.get("/.well-known/apple-app-site-association").json()["applinks"]["details"]

    assert details == {"appIDs": ["A1B2C3D4E5.de.reinblick.app"], "components": [{"/": "/f/*"}]}


def test_android_association_names_the_certificate(client, settings):
    settings.android_cert_fingerprint = "AB:CD"

    [statement] = client.get("/.well-known/assetlinks.json").json()

    assert statement["target"]["sha256_cert_fingerprints"] == ["AB:CD"]
