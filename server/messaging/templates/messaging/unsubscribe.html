{% extends "core/card.html" %}
{% block title %}Email preferences{% endblock %}
{% block sender %}{{ practice.name|default:"Fovea" }}{% endblock %}
{% block heading %}
  {% if not practice %}This link doesn’t work{% elif is_subscribed %}Unsubscribe?{% else %}You’re unsubscribed{% endif %}
{% endblock %}
{% block content %}
  {% if practice %}
  <p>
    This address {% if is_subscribed %}gets{% else %}no longer gets{% endif %} our news and check-up notices.
    Emails about your appointments and personal messages aren’t affected.
  </p>
  <form method="post" action="?subscribe={{ is_subscribed|yesno:'false,true' }}">
    <button style="width:100%;min-height:52px;border:0;border-radius:26px;background:#08676A;color:#FFFFFF;font:inherit;font-weight:bold">
      {% if is_subscribed %}Unsubscribe{% else %}Subscribe again{% endif %}
    </button>
  </form>
  {% else %}
  <p>Open the link in your most recent email, or ask your practice for help.</p>
  {% endif %}
{% endblock %}
