<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{% block title %}{% endblock %}</title>
  </head>
  <body style="margin:0;padding:24px 16px;background:#F4F7F7;color:#10282A;font:17px/1.5 Verdana,sans-serif;overflow-wrap:anywhere">
    <div role="main" style="max-width:520px;margin:0 auto;padding:24px;background:#FFFFFF;border:1px solid #DFE7E7;border-radius:20px">
      <p style="margin:0;color:#08676A;font-weight:bold">{% block sender %}{% endblock %}</p>
      <h1 style="margin:8px 0 20px;font-size:24px;line-height:1.3">{% block heading %}{% endblock %}</h1>
      {% block content %}{% endblock %}
    </div>
    {% block footer %}{% endblock %}
  </body>
</html>
