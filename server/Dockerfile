# This image has not been built or run. See docs/server.md.
FROM python:3.11-slim AS build
RUN pip install --no-cache-dir "poetry>=2.2,<3"
WORKDIR /app
COPY pyproject.toml poetry.lock poetry.toml ./
RUN poetry install --only main --no-root --compile
COPY src src
RUN poetry install --only-root

FROM python:3.11-slim
RUN useradd --system --no-create-home duskline
WORKDIR /app
COPY --from=build /app /app
ENV PATH="/app/.venv/bin:$PATH" PYTHONUNBUFFERED=1
USER duskline
EXPOSE 8000
CMD ["sh", "-c", "python -m duskline.migrate && exec python -m duskline --host 0.0.0.0"]
