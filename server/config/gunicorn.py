"""Gunicorn's settings for the `web` process."""

import os

from config.logs import build_logging_config

bind = f"{os.environ.get('BIND_ADDRESS', '127.0.0.1')}:{os.environ.get('PORT', '8000')}"
worker_class = "gthread"
workers = int(os.environ.get("WEB_CONCURRENCY", "2"))
threads = int(os.environ.get("WEB_THREADS", "4"))
# Workers share the imported code, and a missing setting stops the master with its message.
preload_app = True
# Longer than a load balancer's usual 60 seconds, so that it never reuses a connection that is being closed.
keepalive = 75
graceful_timeout = 20
control_socket_disable = True
# Django alone decides whether to trust forwarded headers, by PROXY_COUNT.
secure_scheme_headers: dict[str, str] = {}
logconfig_dict = build_logging_config(is_debug=False, level=os.environ.get("LOG_LEVEL", "INFO"))
