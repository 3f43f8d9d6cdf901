FROM python:3.11-slim-bookworm AS build
RUN pip install --no-cache-dir 'poetry>=2.2,<3' && python -m venv /opt/reinblick
WORKDIR /source
COPY pyproject.toml poetry.lock ./
# Poetry installs the locked versions into the active virtual environment.
RUN VIRTUAL_ENV=/opt/reinblick poetry install --only main --no-root --no-interaction --compile
COPY app app
RUN poetry build --format wheel && /opt/reinblick/bin/pip install --no-deps dist/*.whl

FROM python:3.11-slim-bookworm
COPY --from=build /opt/reinblick /opt/reinblick
ENV PATH=/opt/reinblick/bin:$PATH PYTHONUNBUFFERED=1
USER 65534:65534
EXPOSE 8000
ENTRYPOINT ["reinblick"]
CMD ["serve", "--host", "0.0.0.0"]
