from concurrent.futures import ThreadPoolExecutor


def get_error(response):
    return response.status_code, response.json()["code"]


def send_in_parallel(send_request, count):
    with ThreadPoolExecutor(count) as executor:
        return list(executor.map(lambda _: send_request(), range(count)))
