<!doctype html>
<html lang="zh-CN">
    <head>
        <meta charset="utf-8" />
        <meta
            name="viewport"
            content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
        <meta name="theme-color" content="#F5566C" />
        <meta name="referrer" content="no-referrer" />
        <link rel="icon" href="./icon.svg" />
        <title>志愿参谋</title>
        <style>
            html,
            body,
            #root {
                height: 100%;
                margin: 0;
            }
            body {
                overflow: hidden;
                background: #e4e4e4;
            }
            #root {
                display: flex;
                max-width: 480px;
                margin: 0 auto;
                background: #f2f2f2;
            }
            /* The stack gives a covered screen no size, which loses a list's place and makes it
               draw every row. Hide the screen at its full size instead. */
            #root [aria-hidden='true'][style*='display: none'] {
                display: flex !important;
                visibility: hidden;
            }
        </style>
    </head>
    <body>
        <main id="root"></main>
        <script type="module" src="./main.tsx"></script>
    </body>
</html>
