<title>{{ preview.title }} · Cochonnet</title>
<meta name="description" content="{{ preview.description }}" />
{# The pages show players' names and phone numbers, which are for the people who were sent the link. #}
<meta name="robots" content="noindex" />
<meta property="og:type" content="website" />
<meta property="og:site_name" content="Cochonnet" />
<meta property="og:locale" content="{{ text.locale }}" />
<meta property="og:title" content="{{ preview.title }}" />
<meta property="og:description" content="{{ preview.description }}" />
<meta property="og:url" content="{{ public_url }}{{ preview.path }}" />
<meta property="og:image" content="{{ public_url }}{{ preview.image_path or '/share-assets/preview.jpg' }}" />
<meta property="og:image:width" content="1200" />
<meta property="og:image:height" content="630" />
<meta name="twitter:card" content="summary_large_image" />
<style>
{% include "tokens.css" %}
{% include "layout.css" %}
{% include "components.css" %}
</style>
