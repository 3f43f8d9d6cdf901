<!doctype html>
<html lang="{{ locale }}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex, nofollow">
<meta name="referrer" content="no-referrer">
<link rel="icon" href="data:,">
<title>{% block title %}{% endblock %}</title>
<style>
{% include "page.css" %}

{% block styles %}{% endblock %}
</style>
</head>
<body>
{% block body %}{% endblock %}
</body>
</html>
