<!doctype html>
<title>Rosinbook</title>
<div id="root"></div>
