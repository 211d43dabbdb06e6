{% extends "core/card.html" %}
{% block title %}{{ email.subject }}{% endblock %}
{% block sender %}{{ email.sender_name }}{% endblock %}
{% block heading %}{{ email.subject }}{% endblock %}
{% block content %}
  {% if email.highlight %}
  <p style="padding:16px;background:#DDF4F3;border-radius:12px;color:#08676A;font-size:22px;font-weight:bold">{{ email.highlight }}</p>
  {% endif %}
  {% for paragraph in email.paragraphs %}<p style="margin:16px 0 0">{{ paragraph|linebreaksbr }}</p>{% endfor %}
{% endblock %}
{% block footer %}
  <div style="max-width:520px;margin:0 auto;padding:16px 24px;color:#4C6163;font-size:15px">
    {% for line in email.footer_lines %}{{ line|linebreaksbr }}<br>{% endfor %}
    {% if email.unsubscribe_url %}
    <p><a href="{{ email.unsubscribe_url }}" style="color:#08676A">Unsubscribe</a> from news and check-up notices.</p>
    {% endif %}
  </div>
{% endblock %}
