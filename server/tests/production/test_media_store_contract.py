"""Every `MediaStore` must pass these. The S3 cases run when GARAGE_BINARY is set."""

import time
from datetime import timedelta
from uuid import uuid4

import httpx2
import pytest

from app.adapters.s3_media_store import S3MediaStore
from app.errors import UpstreamError
from dev.smtp_sink import find_free_port


@pytest.fixture(params=["directory", "s3"])
def store(request, media_store):
    if request.param == "s3":
        return S3MediaStore(request.getfixturevalue("s3_settings"))
    return media_store


@pytest.fixture
def fetch_url(store, client):
    if isinstance(store, S3MediaStore):
        return lambda url: httpx2.get(url, trust_env=False)
    return client.get


@pytest.fixture
def prefix():
    return f"{uuid4()}/"


@pytest.fixture
def object_key(store, prefix):
    store.put_object(f"{prefix}photo.jpeg", b"content", "image/jpeg")
    return f"{prefix}photo.jpeg"


def test_stored_object_is_read_back(store, object_key):
    assert store.get_object(object_key) == b"content"


def test_second_put_replaces_the_object(store, object_key):
    store.put_object(object_key, b"new", "image/jpeg")

    assert store.get_object(object_key) == b"new"


def test_missing_object_is_an_upstream_error(store, prefix):
    with pytest.raises(UpstreamError):
        store.get_object(f"{prefix}missing.jpeg")


def test_signed_url_serves_content_and_type(store, object_key, fetch_url):
    response = fetch_url(store.create_signed_url(object_key, timedelta(minutes=1)))

    assert (response.content, response.headers["Content-Type"]) == (b"content", "image/jpeg")


def test_expired_url_is_refused(store, object_key, fetch_url):
    url = store.create_signed_url(object_key, timedelta(seconds=1))
    time.sleep(2)

    assert fetch_url(url).is_client_error


def test_altered_url_is_refused(store, object_key, fetch_url):
    url = store.create_signed_url(object_key, timedelta(minutes=1))

    assert fetch_url(url[:-8] + "00000000").is_client_error


def test_delete_prefix_erases_only_its_objects(store, prefix, object_key):
    # More than the 1000 objects of one S3 listing.
    keys = [f"{prefix}media/{index:04}.jpeg" for index in range(1001)]
    for key in keys:
        store.put_object(key, b"x", "image/jpeg")

    store.delete_prefix(f"{prefix}media/")

    assert store.get_object(object_key) == b"content"
    for key in (keys[0], keys[-1]):
        with pytest.raises(UpstreamError):
            store.get_object(key)


def test_delete_prefix_can_be_repeated(store, prefix, object_key):
    store.delete_prefix(prefix)
    store.delete_prefix(prefix)

    with pytest.raises(UpstreamError):
        store.get_object(object_key)


def test_unreachable_s3_server_is_an_upstream_error(s3_settings):
    closed_endpoint = {"endpoint_url": f"http://127.0.0.1:{find_free_port()}"}
    store = S3MediaStore(s3_settings.model_copy(update=closed_endpoint))

    with pytest.raises(UpstreamError):
        store.put_object("company/photo.jpeg", b"content", "image/jpeg")
