version: '2'
run:
  allow-parallel-runners: true
formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [floodlight]
linters:
  default: standard
  enable:
    - bodyclose
    - depguard
    - errname
    - errorlint
    - gocritic
    - misspell
    - modernize
    - nilerr
    - nolintlint
    - predeclared
    - revive
    - sloglint
    - testifylint
    - unconvert
    - usestdlibvars
    - usetesting
  exclusions:
    presets: [std-error-handling]
    rules:
      # The contract documents the operations that handlers implement.
      - { path: 'handler\.go$', linters: [revive], text: 'exported method' }
  settings:
    misspell:
      ignore-rules: [cancelled, cancelling]
    nolintlint:
      require-explanation: true
      require-specific: true
    depguard:
      rules:
        production:
          files: ['**/cmd/**', '**/internal/**', '!**/internal/testserver/**', '!$test']
          deny:
            - { pkg: floodlight/dev, desc: production code does not import dev tooling }
            - { pkg: floodlight/bench, desc: production code does not import load generators }
        base:
          list-mode: lax
          files:
            - '**/internal/{api,apierror,config,database,httpserver,pagination,pubsub}/**'
            - '!$test'
          allow:
            - floodlight/internal/api$
            - floodlight/internal/apierror
            - floodlight/internal/config
            - floodlight/internal/database
            - floodlight/internal/httpserver
            - floodlight/internal/pagination
            - floodlight/internal/pubsub
          deny:
            - { pkg: floodlight/internal/, desc: base packages import only base packages }
        services:
          list-mode: lax
          files:
            - '**/internal/{jobs,media,notifications,points,realtime,sfu,trophies,users}/**'
            - '!$test'
          allow:
            - floodlight/internal/api$
            - floodlight/internal/apierror
            - floodlight/internal/config
            - floodlight/internal/database
            - floodlight/internal/gateway
            - floodlight/internal/httpserver
            - floodlight/internal/pagination
            - floodlight/internal/pubsub
            - floodlight/internal/jobs
            - floodlight/internal/media
            - floodlight/internal/notifications
            - floodlight/internal/points
            - floodlight/internal/realtime
            - floodlight/internal/sfu
            - floodlight/internal/trophies
            - floodlight/internal/users
          deny:
            - { pkg: floodlight/internal/, desc: services import only services and base packages }
        features:
          files:
            - '**/internal/{albums,auth,feed,forum,friends,games,giftcodes,leaderboard,messages,profiles,rooms}/**'
            - '!$test'
          deny:
            - { pkg: floodlight/internal/accountdeletion, desc: it is a higher layer }
            - { pkg: floodlight/internal/app, desc: it is a higher layer }
            - { pkg: floodlight/internal/blocking, desc: it is a higher layer }
            - { pkg: floodlight/internal/moderation, desc: it is a higher layer }
            - { pkg: floodlight/internal/search, desc: it is a higher layer }
