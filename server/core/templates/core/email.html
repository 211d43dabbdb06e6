<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{{ email.subject }}</title>
  </head>
  <body style="margin:0;padding:24px 16px;background:#F4F7F7;color:#10282A;font:17px/1.5 Verdana,sans-serif">
    <div style="max-width:520px;margin:0 auto;padding:28px;background:#FFFFFF;border:1px solid #DFE7E7;border-radius:20px">
      <p style="margin:0;color:#08676A;font-weight:bold">{{ email.sender_name }}</p>
      <h1 style="margin:8px 0 20px;font-size:24px;line-height:1.3">{{ email.subject }}</h1>
      {% if email.highlight %}
      <p style="padding:16px;background:#DDF4F3;border-radius:12px;color:#08676A;font-size:22px;font-weight:bold">{{ email.highlight }}</p>
      {% endif %}
      {% for paragraph in email.paragraphs %}<p>{{ paragraph|linebreaksbr }}</p>{% endfor %}
    </div>
  </body>
</html>
