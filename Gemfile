source 'https://rubygems.org'

ruby '>= 2.6.10'

# React Native excludes these versions because they break its build.
gem 'cocoapods', '>= 1.13', '!= 1.15.0', '!= 1.15.1'
gem 'activesupport', '>= 6.1.7.5', '!= 7.1.0'
gem 'concurrent-ruby', '< 1.3.4'
# 1.23 is the first version that reads the project's local Swift package reference.
gem 'xcodeproj', '>= 1.23.0', '< 1.26.0'

# Ruby 3.4 removed these from the standard library.
gem 'benchmark'
gem 'bigdecimal'
gem 'logger'
gem 'mutex_m'
gem 'nkf'
