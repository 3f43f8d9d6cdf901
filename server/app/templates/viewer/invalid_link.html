{% extends "notice.html" %}
{% block title %}{{ translate("viewer.invalid_link") }}{% endblock %}
{% block content %}
{% for translator in translators %}
<h1 lang="{{ translator.locale }}">{{ translator.translate("viewer.invalid_link") }}</h1>
<p lang="{{ translator.locale }}">{{ translator.translate("viewer.invalid_link_advice") }}</p>
{% endfor %}
{% endblock %}
