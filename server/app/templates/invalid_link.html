{% extends "notice.html" %}
{% block title %}{{ translate("accounts.link_invalid_title") }}{% endblock %}
{% block content %}
<h1>{{ translate("accounts.link_invalid_title") }}</h1>
<p>{{ translate(advice_key) }}</p>
{% endblock %}
