track: ielts
level: B1
title: Reasons and examples
description: Cities, charts and a student project
cover: course-ielts-b1
order: 3
lessons: [a-street-without-cars, my-year-in-one-chart, the-sleep-survey]
