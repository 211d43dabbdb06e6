"""Checks that Redis and PostgreSQL are reachable, then creates and migrates the database of DATABASE_URL."""

import argparse
import os
import sys

import django
import psycopg
import redis
from django.core.management import call_command
from psycopg import sql
from psycopg.conninfo import conninfo_to_dict

CONNECT_TIMEOUT_SECONDS = 5


def get_first_line(error: Exception) -> str:
    return str(error).partition("\n")[0].rstrip(".")


def require_redis(redis_url: str) -> None:
    try:
        redis.Redis.from_url(redis_url, socket_connect_timeout=CONNECT_TIMEOUT_SECONDS).ping()
    except (redis.RedisError, ValueError) as error:
        sys.exit(f"Redis is not reachable. Start it, or set REDIS_URL. ({get_first_line(error)})")


def create_database(database_url: str, *, reset: bool) -> None:
    name = conninfo_to_dict(database_url).get("dbname")
    if not name:
        sys.exit("DATABASE_URL must include a database name.")
    identifier = sql.Identifier(str(name))
    with psycopg.connect(
        database_url, dbname="postgres", autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS
    ) as connection:
        if reset:
            connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(identifier))
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            connection.execute(sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'").format(identifier))


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--reset", action="store_true", help="drop the database first")
    arguments = parser.parse_args()

    require_redis(os.environ["REDIS_URL"])
    try:
        create_database(os.environ["DATABASE_URL"], reset=arguments.reset)
    except psycopg.Error as error:
        sys.exit(
            "PostgreSQL is not usable. Start it and give your user a role that can create databases, "
            f"or set DATABASE_URL. ({get_first_line(error)})"
        )
    django.setup()
    call_command("migrate", verbosity=0, skip_checks=True)


if __name__ == "__main__":
    main()
