from fastapi.requests import HTTPConnection


def get_client_address(connection: HTTPConnection) -> str:
    """Uvicorn reads X-Forwarded-For only from the proxies in FORWARDED_ALLOW_IPS."""
    return connection.client.host if connection.client else "unknown"
