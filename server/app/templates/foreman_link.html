{# Shows no name: messengers fetch this page for their link previews. #}
{% extends "notice.html" %}
{% block title %}{{ translate("accounts.link_title") }}{% endblock %}
{% block content %}
<h1>{{ translate("accounts.link_title") }}</h1>
<p>{{ translate("accounts.link_text") }}</p>
<a class="button" href="reinblick://f/{{ link_token }}">{{ translate("accounts.link_button") }}</a>
<p><small>{{ translate("accounts.link_help") }}</small></p>
{% endblock %}
