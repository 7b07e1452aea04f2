<!doctype html>
<title>The redirect target of the account sign-in</title>
